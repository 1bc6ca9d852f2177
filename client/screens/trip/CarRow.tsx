import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { useSignInGate } from "@/hooks/useSignInGate";
import type { TripDraft } from "@/hooks/useTripDraft";
import { useVehicles } from "@/hooks/useVehicles";
import { useDescribeVehicle } from "@/screens/vehicles/useDescribeVehicle";
import { VehicleCatalogue } from "@/screens/vehicles/VehicleCatalogue";

import type { TripCar } from "./useTripCar";

interface CarRowProps {
  car: TripCar | undefined;
  onChange: (choice: TripDraft["car"]) => void;
}

/** Shows the car of the trip, and lets the driver choose one of their own or from the catalogue. */
export function CarRow({ car, onChange }: CarRowProps) {
  const { t } = useTranslation("trip");
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const describeVehicle = useDescribeVehicle();
  const vehicles = useVehicles().data ?? [];
  const [openPicker, setOpenPicker] = useState<"sheet" | "catalogue">();
  const closePicker = () => setOpenPicker(undefined);

  function selectCar(choice: TripDraft["car"]) {
    closePicker();
    onChange(choice);
  }

  function addVehicle() {
    selectCar(null);
    runSignedIn(() => navigation.navigate("VehicleForm"));
  }

  return (
    <>
      <ListRow
        icon="truck"
        title={car?.name ?? t("form.chooseCar")}
        subtitle={car ? describeVehicle(car) : t("form.chooseCarHint")}
        onPress={() => setOpenPicker("sheet")}
      />
      <ModalSheet
        visible={openPicker !== undefined}
        title={t("car.title")}
        onClose={closePicker}
      >
        {vehicles.length > 0 && (
          <RowGroup>
            {vehicles.map((vehicle) => (
              <ListRow
                key={vehicle.id}
                icon="truck"
                title={vehicle.model}
                subtitle={describeVehicle(vehicle)}
                isSelected={vehicle.id === car?.requestFields.vehicleId}
                onPress={() => selectCar({ vehicleId: vehicle.id })}
              />
            ))}
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon="search"
            tone="info"
            title={t("car.catalogue")}
            subtitle={t("car.catalogueHint")}
            onPress={() => setOpenPicker("catalogue")}
          />
          <ListRow
            icon="plus"
            tone="info"
            title={t("car.add")}
            subtitle={t("car.addHint")}
            onPress={addVehicle}
          />
        </RowGroup>
        {/* Inside the sheet, because iOS presents a second modal only from the first. */}
        {openPicker === "catalogue" && (
          <VehicleCatalogue
            onSelect={(model) => selectCar({ model })}
            onClose={() => setOpenPicker("sheet")}
          />
        )}
      </ModalSheet>
    </>
  );
}

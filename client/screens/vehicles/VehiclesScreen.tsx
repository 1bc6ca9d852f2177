import { useTranslation } from "react-i18next";

import type { Vehicle } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { GuestState } from "@/components/GuestState";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { useAuth } from "@/context/AuthContext";
import { useVehicles } from "@/hooks/useVehicles";
import type { StackScreenProps } from "@/navigation/types";

import { DefaultVehicleCard } from "./DefaultVehicleCard";
import { useDescribeVehicle } from "./useDescribeVehicle";

interface VehicleListProps {
  vehicles: Vehicle[];
  onVehiclePress: (vehicleId: string) => void;
}

function VehicleList({ vehicles, onVehiclePress }: VehicleListProps) {
  const { t } = useTranslation("vehicles");
  const describeVehicle = useDescribeVehicle();
  const defaultVehicle = vehicles.find(({ isDefault }) => isDefault);
  const otherVehicles = vehicles.filter(({ isDefault }) => !isDefault);

  return (
    <>
      {defaultVehicle && (
        <DefaultVehicleCard
          vehicle={defaultVehicle}
          onPress={() => onVehiclePress(defaultVehicle.id)}
        />
      )}
      <AppText variant="detail" color="textMuted" align="center">
        {t("list.defaultHint")}
      </AppText>
      {otherVehicles.length > 0 && (
        <RowGroup title={t("list.others")}>
          {otherVehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              icon="truck"
              tone="neutral"
              title={vehicle.model}
              subtitle={describeVehicle(vehicle)}
              onPress={() => onVehiclePress(vehicle.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function VehiclesScreen({
  navigation,
}: StackScreenProps<"Vehicles">) {
  const { t } = useTranslation("vehicles");
  const { isSignedIn } = useAuth();
  const query = useVehicles();
  const openEmptyForm = () => navigation.navigate("VehicleForm");

  if (!isSignedIn) {
    return (
      <ScreenLayout>
        <GuestState
          icon="truck"
          title={t("list.guestTitle")}
          message={t("list.guestMessage")}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      onRefresh={query.refetch}
      footer={
        query.data?.length ? (
          <ActionButton
            label={t("list.add")}
            icon="plus"
            onPress={openEmptyForm}
          />
        ) : null
      }
    >
      <QueryContent query={query}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            <StateMessage
              icon="truck"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
              actionLabel={t("list.add")}
              actionIcon="plus"
              onAction={openEmptyForm}
            />
          ) : (
            <>
              <OfflineBanner />
              <VehicleList
                vehicles={vehicles}
                onVehiclePress={(vehicleId) =>
                  navigation.navigate("VehicleForm", { vehicleId })
                }
              />
            </>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ConnectorType, Vehicle } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";

interface VehicleRowProps {
  vehicle: Vehicle;
  vehicles: Vehicle[];
  connectorType: ConnectorType | null;
  onSelect: (vehicleId: string) => void;
}

/** Shows the car whose charging curve gives the time estimate, and whether the plug fits it. */
export function VehicleRow({
  vehicle,
  vehicles,
  connectorType,
  onSelect,
}: VehicleRowProps) {
  const { t } = useTranslation(["charging", "station"]);
  const { formatEnergy } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const getConnectorName = (type: ConnectorType) =>
    t(`station:connectorTypes.${type}`);

  function getRowProps({ model, batteryKwh, connectorTypes }: Vehicle) {
    const row = { icon: "truck", title: model } as const;
    if (connectorType && !connectorTypes.includes(connectorType)) {
      const subtitle = t("start.plugMismatch", {
        connector: getConnectorName(connectorType),
      });
      return { ...row, tone: "warning", subtitle } as const;
    }
    const subtitle = `${formatEnergy(batteryKwh)} · ${connectorTypes.map(getConnectorName).join(", ")}`;
    return { ...row, tone: "info", subtitle } as const;
  }

  function selectVehicle(vehicleId: string) {
    onSelect(vehicleId);
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        {...getRowProps(vehicle)}
        onPress={vehicles.length > 1 ? () => setIsPicking(true) : undefined}
      />
      <ModalSheet
        visible={isPicking}
        title={t("start.vehicleTitle")}
        onClose={() => setIsPicking(false)}
      >
        <RowGroup>
          {vehicles.map((option) => (
            <ListRow
              key={option.id}
              {...getRowProps(option)}
              isSelected={option.id === vehicle.id}
              onPress={() => selectVehicle(option.id)}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    </>
  );
}

import { useTranslation } from "react-i18next";

import type { ConnectorType } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { SELECTABLE_CONNECTOR_TYPES, toggleItem } from "@/lib/stationFilters";

interface ConnectorChipsProps {
  /** An empty list stands for any connector. */
  value: readonly ConnectorType[];
  disabled?: boolean;
  onChange: (value: ConnectorType[]) => void;
}

export function ConnectorChips({
  value,
  disabled,
  onChange,
}: ConnectorChipsProps) {
  const { t } = useTranslation(["map", "station"]);

  return (
    <ChipGroup title={t("filters.connector")}>
      <Chip
        role="radio"
        label={t("filters.any")}
        isSelected={value.length === 0}
        disabled={disabled}
        onPress={() => onChange([])}
      />
      {SELECTABLE_CONNECTOR_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`station:connectorTypes.${type}`)}
          isSelected={value.includes(type)}
          disabled={disabled}
          onPress={() => onChange(toggleItem(value, type))}
        />
      ))}
    </ChipGroup>
  );
}

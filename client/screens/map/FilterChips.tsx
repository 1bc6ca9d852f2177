import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { spacing } from "@/constants/theme";
import type { FilterControl } from "@/hooks/useStationFilters";

const FAST_CHARGING_KW = 150;

interface FilterChipsProps {
  control: FilterControl;
  onOpenSheet: () => void;
}

export function FilterChips({ control, onOpenSheet }: FilterChipsProps) {
  const { t } = useTranslation(["map", "station"]);
  const { selection, updateSelection, toggleFitsMyCar } = control;
  const {
    availableOnly,
    highwayOnly,
    hospitalityOnly,
    minPowerKw,
    connectorTypes,
    networks,
  } = selection;
  const connectorNames = connectorTypes
    .map((type) => t(`station:connectorTypes.${type}`))
    .join(", ");
  const networkLabel =
    networks.length > 1
      ? t("filters.networkCount", { count: networks.length })
      : networks[0]?.name;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Chip
        label={t("filters.fitsMyCar")}
        isSelected={selection.fitsMyCar}
        onPress={toggleFitsMyCar}
      />
      <Chip
        label={t("filters.available")}
        isSelected={availableOnly}
        onPress={() => updateSelection({ availableOnly: !availableOnly })}
      />
      <Chip
        label={t("filters.highway")}
        isSelected={highwayOnly}
        onPress={() => updateSelection({ highwayOnly: !highwayOnly })}
      />
      <Chip
        label={t("filters.powerFrom", {
          value: minPowerKw ?? FAST_CHARGING_KW,
        })}
        isSelected={minPowerKw !== null}
        onPress={() =>
          updateSelection({
            minPowerKw: minPowerKw === null ? FAST_CHARGING_KW : null,
          })
        }
      />
      <Chip
        label={t("filters.hospitality")}
        isSelected={hospitalityOnly}
        onPress={() => updateSelection({ hospitalityOnly: !hospitalityOnly })}
      />
      <Chip
        role="button"
        icon="chevron-down"
        label={connectorNames || t("filters.connector")}
        isSelected={connectorTypes.length > 0}
        onPress={onOpenSheet}
      />
      <Chip
        role="button"
        icon="chevron-down"
        label={networkLabel ?? t("filters.network")}
        isSelected={networks.length > 0}
        onPress={onOpenSheet}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { ConnectorChips } from "@/components/station/ConnectorChips";
import { SwitchRow } from "@/components/SwitchRow";
import { spacing } from "@/constants/theme";
import { useScreenSize } from "@/hooks/useScreenSize";
import type { FilterControl } from "@/hooks/useStationFilters";
import {
  countActiveFilters,
  EMPTY_FILTER_SELECTION,
} from "@/lib/stationFilters";
import { NetworkFilter } from "@/screens/map/NetworkFilter";

const POWER_STEPS_KW = [null, 11, 22, 50, 150, 300];

interface FilterSheetProps {
  visible: boolean;
  control: FilterControl;
  onClose: () => void;
}

/** Each change applies at once, so closing the sheet discards nothing. */
export function FilterSheet({ visible, control, onClose }: FilterSheetProps) {
  const { t } = useTranslation("map");
  const { hasLargeText } = useScreenSize();
  const { selection, carModel, updateSelection, toggleFitsMyCar } = control;

  function handleFitsMyCarChange() {
    if (carModel === undefined) onClose();
    toggleFitsMyCar();
  }

  return (
    <ModalSheet
      visible={visible}
      title={t("filters.title")}
      onClose={onClose}
      footer={
        <View style={hasLargeText ? styles.stackedActions : styles.actions}>
          <ActionButton
            label={t("filters.reset")}
            variant="secondary"
            disabled={countActiveFilters(selection) === 0}
            onPress={() => updateSelection(EMPTY_FILTER_SELECTION)}
          />
          <ActionButton
            label={t("filters.apply")}
            onPress={onClose}
            style={!hasLargeText && styles.primaryAction}
          />
        </View>
      }
    >
      <RowGroup>
        <SwitchRow
          icon="truck"
          title={t("filters.fitsMyCar")}
          subtitle={carModel ?? t("filters.fitsMyCarHint")}
          value={selection.fitsMyCar}
          onValueChange={handleFitsMyCarChange}
        />
        <SwitchRow
          icon="zap"
          title={t("filters.availableOnly")}
          subtitle={t("filters.availableHint")}
          value={selection.availableOnly}
          onValueChange={(availableOnly) => updateSelection({ availableOnly })}
        />
        <SwitchRow
          icon="chevrons-up"
          tone="info"
          title={t("filters.highwayOnly")}
          subtitle={t("filters.highwayHint")}
          value={selection.highwayOnly}
          onValueChange={(highwayOnly) => updateSelection({ highwayOnly })}
        />
        <SwitchRow
          icon="coffee"
          tone="info"
          title={t("filters.hospitality")}
          subtitle={t("filters.hospitalityHint")}
          value={selection.hospitalityOnly}
          onValueChange={(hospitalityOnly) =>
            updateSelection({ hospitalityOnly })
          }
        />
      </RowGroup>
      <ConnectorChips
        value={selection.connectorTypes}
        onChange={(connectorTypes) =>
          updateSelection({ connectorTypes, fitsMyCar: false })
        }
      />
      <ChipGroup title={t("filters.minPower")}>
        {POWER_STEPS_KW.map((minPowerKw) => (
          <Chip
            key={minPowerKw}
            role="radio"
            label={
              minPowerKw === null
                ? t("filters.any")
                : t("filters.powerFrom", { value: minPowerKw })
            }
            isSelected={selection.minPowerKw === minPowerKw}
            onPress={() => updateSelection({ minPowerKw })}
          />
        ))}
      </ChipGroup>
      <NetworkFilter
        value={selection.networks}
        onChange={(networks) => updateSelection({ networks })}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  stackedActions: { gap: spacing.sm },
  primaryAction: { flex: 1 },
});

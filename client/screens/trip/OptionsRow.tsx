import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import type { TripDraft } from "@/hooks/useTripDraft";
import { joinDetails } from "@/lib/joinDetails";

import { PercentSlider } from "./PercentSlider";

type TripOptions = TripDraft["options"];

const MAX_EXTRA_CONSUMPTION_PCT = 150;

const CONSUMPTION_PRESETS = [
  { name: "winter", extraPct: 25 },
  { name: "roofBox", extraPct: 15 },
  { name: "trailer", extraPct: 70 },
] as const;

const SWITCHES = [
  { name: "shorterStops", icon: "clock", hint: "shorterStopsHint" },
  { name: "startableOnly", icon: "smartphone", hint: "startableOnlyHint" },
  { name: "avoidTolls", icon: "credit-card", hint: undefined },
  { name: "avoidFerries", icon: "anchor", hint: undefined },
] as const satisfies {
  name: keyof TripOptions;
  icon: IconName;
  hint: string | undefined;
}[];

interface OptionsRowProps {
  options: TripOptions;
  onChange: (options: TripOptions) => void;
}

/** Names the options that are on, and opens a sheet to change them. */
export function OptionsRow({ options, onChange }: OptionsRowProps) {
  const { t } = useTranslation(["trip", "common"]);
  const { formatPercent } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const setExtraConsumption = (extraConsumptionPct: number) =>
    onChange({ ...options, extraConsumptionPct });
  const summary = joinDetails([
    ...SWITCHES.map(({ name }) => options[name] && t(`options.${name}`)),
    options.extraConsumptionPct > 0 &&
      t("options.extraConsumptionValue", {
        percent: formatPercent(options.extraConsumptionPct),
      }),
  ]);

  return (
    <>
      <ListRow
        icon="sliders"
        tone="info"
        title={t("options.title")}
        subtitle={summary || t("options.none")}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        visible={isOpen}
        title={t("options.title")}
        onClose={closeSheet}
        footer={
          <ActionButton label={t("common:actions.done")} onPress={closeSheet} />
        }
      >
        <RowGroup>
          {SWITCHES.map(({ name, icon, hint }) => (
            <SwitchRow
              key={name}
              icon={icon}
              tone="info"
              title={t(`options.${name}`)}
              subtitle={hint && t(`options.${hint}`)}
              value={options[name]}
              onValueChange={(value) => onChange({ ...options, [name]: value })}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <View style={styles.consumption}>
            <PercentSlider
              label={t("options.extraConsumption")}
              value={options.extraConsumptionPct}
              minimum={0}
              maximum={MAX_EXTRA_CONSUMPTION_PCT}
              step={5}
              onChange={setExtraConsumption}
            />
            <ChipGroup>
              {CONSUMPTION_PRESETS.map(({ name, extraPct }) => {
                const isSelected = options.extraConsumptionPct === extraPct;
                return (
                  <Chip
                    key={name}
                    role="radio"
                    label={t(`options.presets.${name}`)}
                    isSelected={isSelected}
                    onPress={() =>
                      setExtraConsumption(isSelected ? 0 : extraPct)
                    }
                  />
                );
              })}
            </ChipGroup>
          </View>
        </RowGroup>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  consumption: { paddingBottom: spacing.sm },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccentSlider } from "@/components/AccentSlider";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

interface PercentSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** Called when the thumb is released, and for each press of a step button. */
  onChange: (value: number) => void;
}

export function PercentSlider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
}: PercentSliderProps) {
  const { t } = useTranslation("trip");
  const { formatPercent } = useFormatter();
  const [draggedValue, setDraggedValue] = useState<number>();

  function commitValue(nextValue: number) {
    setDraggedValue(undefined);
    onChange(nextValue);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.row, styles.header]}>
        <AppText aria-hidden variant="bodyStrong" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="subheading" color="accent" tabular>
          {formatPercent(draggedValue ?? value)}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          variant="plain"
          label={t("form.decrease", { label })}
          disabled={value <= minimum}
          onPress={() => commitValue(value - step)}
        />
        <AccentSlider
          accessibilityLabel={label}
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
          style={styles.fill}
        />
        <IconButton
          icon="plus"
          variant="plain"
          label={t("form.increase", { label })}
          disabled={value >= maximum}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.sm,
  },
  header: { gap: spacing.sm, marginHorizontal: 0 },
  fill: { flex: 1 },
});

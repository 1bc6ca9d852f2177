import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AccentSlider } from "@/components/AccentSlider";
import { AppText } from "@/components/AppText";
import { SectionHeading } from "@/components/SectionHeading";
import { Surface } from "@/components/Surface";
import { createTint, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";

const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 20;

interface RadiusCardProps {
  radiusKm: number;
  disabled: boolean;
  onChange: (radiusKm: number) => void;
}

/** The device's dot inside a circle that grows with `radiusKm`. */
function RadiusGraphic({ radiusKm }: { radiusKm: number }) {
  const { colors } = useAppTheme();
  const radius = 10 + 21 * Math.sqrt(radiusKm / MAX_RADIUS_KM);

  return (
    <Svg aria-hidden width={64} height={64}>
      <Circle cx={32} cy={32} r={31} fill="none" stroke={colors.border} />
      <Circle
        cx={32}
        cy={32}
        r={radius}
        fill={createTint(colors.accent)}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Circle
        cx={32}
        cy={32}
        r={5}
        fill={colors.info}
        stroke={colors.onHero}
        strokeWidth={2}
      />
    </Svg>
  );
}

export function RadiusCard({ radiusKm, disabled, onChange }: RadiusCardProps) {
  const { t } = useTranslation("alerts");
  const { formatDistance } = useFormatter();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number>();
  const visibleRadiusKm = draggedRadiusKm ?? radiusKm;

  function handleSlidingComplete(nextRadiusKm: number) {
    onChange(nextRadiusKm);
    setDraggedRadiusKm(undefined);
  }

  return (
    <View>
      <SectionHeading title={t("radius")} />
      <Surface>
        <View style={styles.summary}>
          <RadiusGraphic radiusKm={visibleRadiusKm} />
          <AppText variant="heading" tabular style={styles.value}>
            {t("within", { distance: formatDistance(visibleRadiusKm) })}
          </AppText>
        </View>
        <AccentSlider
          aria-label={t("radiusLabel")}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          value={radiusKm}
          disabled={disabled}
          onValueChange={setDraggedRadiusKm}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
        <View aria-hidden style={styles.limits}>
          {[MIN_RADIUS_KM, MAX_RADIUS_KM].map((limitKm) => (
            <AppText key={limitKm} variant="caption" color="textMuted">
              {formatDistance(limitKm)}
            </AppText>
          ))}
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  value: { flex: 1 },
  slider: { marginTop: spacing.sm },
  limits: { flexDirection: "row", justifyContent: "space-between" },
});

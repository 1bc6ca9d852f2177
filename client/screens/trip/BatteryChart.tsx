import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Polygon, Polyline, Text } from "react-native-svg";

import type { TripPlan } from "@/api/generated";
import { Surface } from "@/components/Surface";
import { createTint, spacing, textVariants } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { type BatteryPoint, listBatteryPoints } from "@/lib/tripPlan";

const PLOT_HEIGHT = 64;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 32;
const LABEL_GAP = 5;
const STROKE_WIDTH = 2.5;

export function BatteryChart({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation("trip");
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatter();
  const [width, setWidth] = useState(0);
  const { startSocPct, arrivalSocPct, minArrivalSocPct } = plan;
  const points = listBatteryPoints(plan);
  const maxSocPct = Math.max(...points.map(({ socPct }) => socPct));
  const getX = (distanceKm: number) =>
    plan.distanceKm > 0 ? (distanceKm / plan.distanceKm) * width : 0;
  const getY = (socPct: number) =>
    LABEL_HEIGHT + (1 - socPct / maxSocPct) * PLOT_HEIGHT;
  const formatSvgPoint = ({ distanceKm, socPct }: BatteryPoint) =>
    `${getX(distanceKm)},${getY(socPct)}`;
  const curve = points.map(formatSvgPoint).join(" ");
  const { fontFamily, fontSize } = textVariants.captionStrong;
  const labelStyle = { fontFamily, fontSize, fill: colors.textMuted };

  // The start and each departure get a label, unless it would overlap the previous one.
  const peakLabels: { x: number; socPct: number }[] = [];
  for (const { distanceKm, socPct } of points.filter(
    (_, index) => index % 2 === 0,
  )) {
    const x = Math.min(
      Math.max(getX(distanceKm), LABEL_WIDTH / 2),
      width - LABEL_WIDTH / 2,
    );
    if (x - (peakLabels.at(-1)?.x ?? -Infinity) >= LABEL_WIDTH)
      peakLabels.push({ x, socPct });
  }

  return (
    <Surface
      accessible
      role="img"
      aria-label={t("plan.chart", {
        start: formatPercent(startSocPct),
        arrival: formatPercent(arrivalSocPct),
        minimum: formatPercent(minArrivalSocPct),
      })}
      style={styles.card}
    >
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT + 2 * LABEL_HEIGHT}>
          <Polygon
            points={`0,${getY(0)} ${curve} ${width},${getY(0)}`}
            fill={createTint(colors.accent)}
          />
          <Line
            x1={0}
            x2={width}
            y1={getY(minArrivalSocPct)}
            y2={getY(minArrivalSocPct)}
            stroke={colors.danger}
            strokeDasharray="3 4"
          />
          <Polyline
            points={curve}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
          {peakLabels.map(({ x, socPct }) => (
            <Text
              key={x}
              x={x}
              y={getY(socPct) - LABEL_GAP}
              textAnchor="middle"
              {...labelStyle}
            >
              {formatPercent(socPct)}
            </Text>
          ))}
          <Text x={0} y={getY(0) + LABEL_HEIGHT - 2} {...labelStyle}>
            {t("plan.minimum", { percent: formatPercent(minArrivalSocPct) })}
          </Text>
          <Text
            x={width}
            y={getY(0) + LABEL_HEIGHT - 2}
            textAnchor="end"
            {...labelStyle}
          >
            {t("plan.onArrival", { percent: formatPercent(arrivalSocPct) })}
          </Text>
        </Svg>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});

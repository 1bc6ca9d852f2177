import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from "react-native-svg";

import type { PowerSample, Session } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";

const CHART_HEIGHT = 72;
const DOT_RADIUS = 4;

interface Point {
  x: number;
  y: number;
}

/** Scales the samples to the chart, with the peak at the top and zero at the bottom. */
function plotSamples(samples: PowerSample[], width: number): Point[] {
  const times = samples.map(({ readAt }) => Date.parse(readAt));
  const startTime = Math.min(...times);
  const duration = Math.max(Math.max(...times) - startTime, 1);
  const peakKw = Math.max(...samples.map(({ powerKw }) => powerKw), 1);

  return samples.map(({ readAt, powerKw }) => ({
    x:
      1 +
      ((Date.parse(readAt) - startTime) / duration) * (width - DOT_RADIUS - 1),
    y: DOT_RADIUS + (1 - powerKw / peakKw) * (CHART_HEIGHT - 2 * DOT_RADIUS),
  }));
}

function PowerCurve({
  samples,
  color,
}: {
  samples: PowerSample[];
  color: string;
}) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = plotSamples(samples, width);
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const end = points.at(-1);

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {end && width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.24} />
              <Stop offset="1" stopColor={color} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          <Polygon
            points={`1,${CHART_HEIGHT} ${line} ${end.x},${CHART_HEIGHT}`}
            fill={`url(#${gradientId})`}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}

interface PowerCardProps {
  session: Session;
  isLive: boolean;
}

export function PowerCard({
  session: { powerKw, powerSamples },
  isLive,
}: PowerCardProps) {
  const { t } = useTranslation("charging");
  const { colors } = useAppTheme();
  const { formatPower } = useFormatter();

  if (powerKw === null) return null;

  return (
    <Surface style={styles.card}>
      <View accessible style={styles.header}>
        <AppText variant="detail" color="textMuted">
          {t("active.power")}
        </AppText>
        <AppText variant="subheading" tabular>
          {formatPower(powerKw)}
        </AppText>
      </View>
      {powerSamples.length > 1 && (
        <PowerCurve
          samples={powerSamples}
          color={isLive ? colors.accent : colors.textMuted}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  chart: { height: CHART_HEIGHT },
});

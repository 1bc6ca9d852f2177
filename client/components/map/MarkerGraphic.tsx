import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { getToneColor, radii, sizes } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import type { MapMarker } from "@/platform/map/types";

const Z_INDEX_BY_KIND = {
  position: 0,
  endpoint: 1,
  cluster: 2,
  station: 3,
  vehicle: 7,
};

interface MarkerLayout {
  height: number;
  /** The point that lies on the coordinates, from 0 (top edge) to 1 (bottom edge). */
  anchorY: number;
  zIndex: number;
}

/** Pins of available stations cover the other pins, and the selected pin covers them all. */
export function getMarkerLayout({
  kind,
  status,
  isSelected,
  isCompact,
}: MapMarker): MarkerLayout {
  if (isCompact)
    return {
      height: sizes.touchTarget,
      anchorY: 0.5,
      zIndex: Z_INDEX_BY_KIND.endpoint,
    };

  return {
    height: sizes.touchTarget,
    anchorY: kind === "station" ? 1 : 0.5,
    zIndex:
      Z_INDEX_BY_KIND[kind] +
      (status === "available" ? 1 : 0) +
      (isSelected ? 2 : 0),
  };
}

/** A live pin is filled with the colour of its status, and an outdated one is only outlined in it. */
function usePinAppearance({ status = "unknown", isOutdated }: MapMarker) {
  const { colors } = useAppTheme();
  const { icon, tone } = STATUS_APPEARANCE[status];
  const statusColor = getToneColor(colors, tone);

  return {
    icon,
    statusColor,
    color: isOutdated ? statusColor : colors.onAccent,
    backgroundColor: isOutdated ? colors.surface : statusColor,
    borderColor: isOutdated ? statusColor : colors.background,
  };
}

function StationPin(marker: MapMarker) {
  const { colors } = useAppTheme();
  const { icon, statusColor, color, backgroundColor, borderColor } =
    usePinAppearance(marker);
  const { text, isSelected } = marker;

  return (
    <View style={styles.pin}>
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          {
            backgroundColor,
            borderColor: isSelected ? colors.text : borderColor,
          },
        ]}
      >
        <Icon name={icon} size={isSelected ? 15 : 13} color={color} />
        {text !== undefined && (
          <AppText
            variant={isSelected ? "bodyStrong" : "detailStrong"}
            allowFontScaling={false}
            style={{ color }}
          >
            {text}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.tip,
          { borderTopColor: isSelected ? colors.text : statusColor },
        ]}
      />
    </View>
  );
}

function CompactPin(marker: MapMarker) {
  const { icon, color, backgroundColor, borderColor } =
    usePinAppearance(marker);

  return (
    <View style={[styles.compactPin, { backgroundColor, borderColor }]}>
      <Icon name={icon} size={11} color={color} />
    </View>
  );
}

function ClusterCircle({ text, isOutdated }: MapMarker) {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.cluster,
        {
          backgroundColor: colors.surface,
          borderColor: isOutdated ? colors.textMuted : colors.accent,
        },
      ]}
    >
      <AppText variant="captionStrong" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

function PointDot({ kind }: MapMarker) {
  const { colors } = useAppTheme();

  if (kind === "endpoint") {
    return (
      <View
        style={[
          styles.dot,
          { backgroundColor: colors.onHero, borderColor: colors.info },
        ]}
      />
    );
  }
  return (
    <View style={[styles.halo, { backgroundColor: `${colors.info}38` }]}>
      <View
        style={[
          styles.dot,
          { backgroundColor: colors.info, borderColor: colors.onHero },
        ]}
      />
    </View>
  );
}

function VehicleArrow() {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.halo, { backgroundColor: colors.text }]}>
      <Icon name="navigation-2" size={24} color={colors.background} />
    </View>
  );
}

const GRAPHIC_BY_KIND = {
  station: StationPin,
  cluster: ClusterCircle,
  endpoint: PointDot,
  position: PointDot,
  vehicle: VehicleArrow,
};

/** The picture of a marker, in a box of at least the minimum touch target. */
export function MarkerGraphic(marker: MapMarker) {
  const Graphic = marker.isCompact ? CompactPin : GRAPHIC_BY_KIND[marker.kind];

  return (
    <View collapsable={false} style={styles.box}>
      <Graphic {...marker} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },

  pin: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  compactPin: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
  },
  pill: {
    height: 26,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 7,
    borderRadius: 11,
    borderWidth: 1,
  },
  selectedPill: {
    height: 34,
    paddingHorizontal: 10,
    borderRadius: 14,
    borderWidth: 2,
  },
  tip: {
    marginTop: -1,
    borderTopWidth: 6,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  cluster: {
    height: 38,
    minWidth: 38,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radii.full,
    borderWidth: 2.5,
  },
  halo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  dot: { width: 18, height: 18, borderRadius: radii.full, borderWidth: 3 },
});

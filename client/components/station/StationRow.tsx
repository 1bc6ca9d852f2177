import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { PressableScale } from "@/components/PressableScale";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { type Coordinates, getDistanceKm } from "@/lib/geography";
import { joinDetails } from "@/lib/joinDetails";
import type { ListedStation } from "@/lib/savedStations";

interface StationRowProps {
  station: ListedStation;
  /** The point from which the distance is measured. */
  origin: Coordinates | undefined;
  onPress: (stationId: string) => void;
}

function AgeBadge({ savedAt }: { savedAt: number }) {
  const { formatAge } = useFormatter();
  const now = useNow(60_000);

  return <Badge tone="neutral" label={formatAge(savedAt, now)} />;
}

/** Unlike in `ListRow`, the details extend below the badge, so that they fit on one line. */
export function StationRow({ station, origin, onPress }: StationRowProps) {
  const { t } = useTranslation(["station", "common"]);
  const { formatDistance, formatPower, formatUnitPrice } = useFormatter();
  const { icon, tone } = STATUS_APPEARANCE[station.status];
  const { maxPowerKw, pricePerKwh, savedAt } = station;
  const details = joinDetails([
    station.isOpen === false && t("opening.closed"),
    origin && formatDistance(getDistanceKm(origin, station)),
    maxPowerKw !== null && formatPower(maxPowerKw),
    typeof pricePerKwh === "number" &&
      t("common:units.perKwh", { price: formatUnitPrice(pricePerKwh) }),
  ]);

  return (
    <PressableScale onPress={() => onPress(station.id)} style={styles.row}>
      <IconTile icon={icon} tone={savedAt === undefined ? tone : "neutral"} />
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {station.name}
          </AppText>
          {savedAt === undefined ? (
            <AvailabilityBadge station={station} />
          ) : (
            <AgeBadge savedAt={savedAt} />
          )}
        </View>
        <AppText variant="detail" color="textMuted">
          {details}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 9,
  },
  fill: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});

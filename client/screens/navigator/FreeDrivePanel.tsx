import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StationAhead } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { spacing } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useScreenSize } from "@/hooks/useScreenSize";
import { getDisplayStatus } from "@/lib/availability";
import { createStationJourney } from "@/lib/guidance/journey";
import { joinDetails } from "@/lib/joinDetails";

interface FreeDrivePanelProps {
  /** Undefined until the first list has loaded. */
  entries: StationAhead[] | undefined;
  error: Error | null;
  onEnd: () => void;
}

function StationAheadRow({
  entry,
  isOutdated,
}: {
  entry: StationAhead;
  isOutdated: boolean;
}) {
  const { t } = useTranslation("navigator");
  const { formatDistance, formatPower } = useFormatter();
  const { guidance } = useRuntime();
  const { isNarrow } = useScreenSize();
  const { station, roadDistanceKm, detourKm } = entry;
  const { icon, tone } = STATUS_APPEARANCE[getDisplayStatus(station)];

  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={isOutdated ? "neutral" : tone}
      title={station.name}
      subtitle={joinDetails([
        formatDistance(roadDistanceKm),
        station.maxPowerKw !== null && formatPower(station.maxPowerKw),
        detourKm !== null &&
          t("freeDrive.detour", { distance: formatDistance(detourKm) }),
      ])}
      badge={
        <AvailabilityBadge
          station={station}
          isOpen={station.isOpen}
          isOutdated={isOutdated}
        />
      }
      onPress={() => guidance.setJourney(createStationJourney(station))}
    />
  );
}

export function FreeDrivePanel({ entries, error, onEnd }: FreeDrivePanelProps) {
  const { t } = useTranslation(["navigator", "common"]);
  const isOnline = useIsOnline();
  const isOutdated = !isOnline || error !== null;

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.fill}>
          {t("freeDrive.list")}
        </AppText>
        <ActionButton
          label={t("end")}
          variant="danger"
          size="compact"
          onPress={onEnd}
        />
      </View>
      <OfflineBanner
        message={entries ? undefined : t("common:offline.message")}
      />
      {isOnline && error && (
        <Banner icon="cloud-off" message={t("freeDrive.loadFailed")} />
      )}
      {!entries && !isOutdated && <SkeletonRows />}
      {entries?.length === 0 && (
        <Banner icon="map-pin" tone="neutral" message={t("freeDrive.empty")} />
      )}
      {!!entries?.length && (
        <RowGroup>
          {entries.map((entry) => (
            <StationAheadRow
              key={entry.station.id}
              entry={entry}
              isOutdated={isOutdated}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});

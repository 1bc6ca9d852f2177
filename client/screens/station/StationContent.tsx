import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { QueryContent } from "@/components/QueryContent";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { StateMessage } from "@/components/StateMessage";
import { OutdatedBanner } from "@/components/station/OutdatedBanner";
import { radii } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useStationDetail } from "@/hooks/useStationDetail";
import { hasLastFetchFailed } from "@/lib/hasLastFetchFailed";
import { AvailabilityWatchRow } from "@/screens/alerts/AvailabilityWatchRow";
import { ChargePointList } from "@/screens/station/ChargePointList";
import { StationAbout } from "@/screens/station/StationAbout";
import { StationActions } from "@/screens/station/StationActions";
import { StationFigures } from "@/screens/station/StationFigures";
import { StationHeader } from "@/screens/station/StationHeader";
import { StopSuggestions } from "@/screens/station/StopSuggestions";

interface StationContentProps {
  stationId: string;
  chargePointId: string | undefined;
  onClose: () => void;
}

function StationSkeleton() {
  return (
    <>
      <Skeleton width="55%" height={28} />
      <Skeleton width="80%" height={14} />
      <Skeleton width="65%" height={24} radius={radii.full} />
      <Skeleton height={44} radius={radii.full} />
      <Skeleton height={66} radius={radii.card} />
      <SkeletonRows />
    </>
  );
}

export function StationContent({
  stationId,
  chargePointId,
  onClose,
}: StationContentProps) {
  const { t } = useTranslation(["station", "common"]);
  const query = useStationDetail(stationId);
  const isOutdated = !useIsOnline() || hasLastFetchFailed(query);

  if (getErrorCode(query.error) === "station_not_found") {
    return (
      <StateMessage
        icon="map-pin"
        tone="neutral"
        title={t("goneTitle")}
        message={t("goneMessage")}
        actionLabel={t("common:actions.back")}
        onAction={onClose}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<StationSkeleton />}>
      {(station) => (
        <>
          <StationHeader station={station} isOutdated={isOutdated} />
          {isOutdated && (
            <OutdatedBanner onRetry={() => void query.refetch()} />
          )}
          <StationActions station={station} />
          <StationFigures station={station} />
          {!isOutdated && <AvailabilityWatchRow station={station} />}
          <ChargePointList
            points={station.chargePoints}
            scannedPointId={chargePointId}
            isOutdated={isOutdated}
          />
          <StopSuggestions station={station} />
          <StationAbout station={station} />
        </>
      )}
    </QueryContent>
  );
}

import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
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

export function StationRow({ station, origin, onPress }: StationRowProps) {
  const { t } = useTranslation(["station", "common"]);
  const { formatDistance, formatPower, formatUnitPrice } = useFormatter();
  const { icon, tone } = STATUS_APPEARANCE[station.status];
  const { maxPowerKw, pricePerKwh, savedAt } = station;

  return (
    <ListRow
      icon={icon}
      tone={savedAt === undefined ? tone : "neutral"}
      title={station.name}
      subtitle={joinDetails([
        station.isOpen === false && t("opening.closed"),
        origin && formatDistance(getDistanceKm(origin, station)),
        maxPowerKw !== null && formatPower(maxPowerKw),
        typeof pricePerKwh === "number" &&
          t("common:units.perKwh", { price: formatUnitPrice(pricePerKwh) }),
      ])}
      trailing={
        savedAt === undefined ? (
          <AvailabilityBadge station={station} />
        ) : (
          <AgeBadge savedAt={savedAt} />
        )
      }
      onPress={() => onPress(station.id)}
    />
  );
}

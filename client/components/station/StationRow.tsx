import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useScreenSize } from "@/hooks/useScreenSize";
import { getDisplayStatus } from "@/lib/availability";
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
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatPower } = useFormatter();
  const { isNarrow } = useScreenSize();
  const { icon, tone } = STATUS_APPEARANCE[getDisplayStatus(station)];
  const { maxPowerKw, pricePerKwh, savedAt } = station;
  const isLive = savedAt === undefined;
  const details = joinDetails([
    origin && formatDistance(getDistanceKm(origin, station)),
    maxPowerKw !== null && formatPower(maxPowerKw),
    typeof pricePerKwh === "number" &&
      t("units.perKwh", { price: formatMoney(pricePerKwh) }),
  ]);

  return (
    <ListRow
      // The badge of a saved station shows its age, which leaves the status to the icon.
      icon={isNarrow && isLive ? undefined : icon}
      tone={isLive ? tone : "neutral"}
      title={station.name}
      subtitle={[station.city, details].filter(Boolean).join("\n") || undefined}
      badge={
        isLive ? (
          <AvailabilityBadge station={station} isOpen={station.isOpen} />
        ) : (
          <AgeBadge savedAt={savedAt} />
        )
      }
      onPress={() => onPress(station.id)}
    />
  );
}

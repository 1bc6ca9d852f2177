import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import {
  getAvailabilityTextKey,
  getDisplayStatus,
  type StationAvailability,
} from "@/lib/availability";

interface AvailabilityBadgeProps {
  station: Omit<StationAvailability, "isOpen">;
  /** Leave it out for a trip's stop, whose `isOpen` holds for the time of planning only. */
  isOpen?: boolean;
  /** `long` has an icon and spells the count out. */
  variant?: "short" | "long";
  isOutdated?: boolean;
}

export function AvailabilityBadge({
  station,
  isOpen,
  variant = "short",
  isOutdated,
}: AvailabilityBadgeProps) {
  const { t } = useTranslation("station");
  const { availableCount, pointCount } = station;
  const availability = { ...station, isOpen };
  const { icon, tone } = STATUS_APPEARANCE[getDisplayStatus(availability)];

  return (
    <Badge
      label={t(getAvailabilityTextKey(availability, variant), {
        availableCount,
        pointCount,
      })}
      icon={variant === "long" ? icon : undefined}
      tone={isOutdated ? "neutral" : tone}
    />
  );
}

import { useTranslation } from "react-i18next";

import type { StationPin } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";

interface AvailabilityBadgeProps {
  station: Pick<StationPin, "status" | "availableCount" | "pointCount">;
  /** `long` has an icon and spells the count out. */
  variant?: "short" | "long";
  isOutdated?: boolean;
}

/** Shows "5/8 free", or the status when a count of free points would mislead. */
export function AvailabilityBadge({
  station,
  variant = "short",
  isOutdated,
}: AvailabilityBadgeProps) {
  const { t } = useTranslation("station");
  const { status, availableCount, pointCount } = station;
  const { icon, tone } = STATUS_APPEARANCE[status];
  const hasCount = status === "available" || status === "occupied";

  return (
    <Badge
      label={
        hasCount
          ? t(`freeCount.${variant}`, { availableCount, pointCount })
          : t(`status.${status}`)
      }
      icon={variant === "long" ? icon : undefined}
      tone={isOutdated ? "neutral" : tone}
    />
  );
}

import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { MapMarker } from "@/platform/map/types";

/** Each status has its own icon, so that it never depends on colour alone. */
export const STATUS_APPEARANCE: Record<
  NonNullable<MapMarker["status"]>,
  { icon: IconName; tone: Tone }
> = {
  available: { icon: "zap", tone: "accent" },
  occupied: { icon: "clock", tone: "warning" },
  out_of_service: { icon: "x", tone: "danger" },
  unknown: { icon: "help-circle", tone: "neutral" },
};

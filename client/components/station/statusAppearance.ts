import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { DisplayStatus } from "@/lib/availability";

/** Each status has its own icon, so that it never depends on colour alone. */
export const STATUS_APPEARANCE: Record<
  DisplayStatus,
  { icon: IconName; tone: Tone }
> = {
  available: { icon: "zap", tone: "accent" },
  occupied: { icon: "clock", tone: "warning" },
  out_of_service: { icon: "x", tone: "danger" },
  closed: { icon: "lock", tone: "neutral" },
  unknown: { icon: "help-circle", tone: "neutral" },
};

import type { Session } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";

/** What the driver is told about a running session. */
export type SessionPhase = "pending" | "charging" | "stopping" | "reconnecting";

export const PHASE_APPEARANCES: Record<
  SessionPhase,
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: "clock", tone: "info" },
  charging: { icon: "zap", tone: "accent" },
  stopping: { icon: "pause", tone: "info" },
  reconnecting: { icon: "wifi-off", tone: "warning" },
};

export function getSessionPhase(
  { state }: Session,
  isLive: boolean,
): SessionPhase {
  if (!isLive) return "reconnecting";
  return state === "pending" || state === "charging" ? state : "stopping";
}

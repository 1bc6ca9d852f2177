import type { Session, SessionFailureReason } from "@/api/generated";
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

/** Returns the key of the text that explains a failed session. */
export function getFailureTextKey(
  session: Session,
): SessionFailureReason | "late_start" {
  const reason = session.failureReason ?? "station_error";
  const hasStarted =
    session.stopRequestedAt !== null || session.receipt !== null;
  return reason !== "station_error" && hasStarted ? "late_start" : reason;
}

import type { StationPin } from "@/api/generated";

export type StationAvailability = Pick<
  StationPin,
  "status" | "availableCount" | "pointCount"
> & { isOpen?: boolean };

export type DisplayStatus = StationPin["status"] | "closed";

/** A station outside its opening hours is `closed`, whatever the status of its points. */
export function getDisplayStatus({
  status,
  isOpen,
}: StationAvailability): DisplayStatus {
  return isOpen === false ? "closed" : status;
}

/** Returns the key of "5/8 free", or of the status when a count of free points would mislead. */
export function getAvailabilityTextKey(
  station: StationAvailability,
  variant: "short" | "long",
) {
  const status = getDisplayStatus(station);
  if (status === "closed") return "opening.closed";
  return status === "available" || status === "occupied"
    ? (`freeCount.${variant}` as const)
    : (`status.${status}` as const);
}

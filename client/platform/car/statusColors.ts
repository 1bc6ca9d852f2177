import type { PointStatus } from "@/api/generated";
import type { ColorName } from "@/constants/theme";

export const STATUS_COLOR_NAMES: Record<PointStatus, ColorName> = {
  available: "statusAvailable",
  occupied: "statusOccupied",
  out_of_service: "statusOutOfService",
  unknown: "statusUnknown",
};

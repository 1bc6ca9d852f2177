import type { ImageSourcePropType } from "react-native";

import type { PointStatus } from "@/api/generated";
import type { ColorName } from "@/constants/theme";

export const STATUS_ICONS: Record<
  PointStatus,
  { image: ImageSourcePropType; colorName: ColorName }
> = {
  available: {
    image: require("../../../assets/car-status-available.png"),
    colorName: "statusAvailable",
  },
  occupied: {
    image: require("../../../assets/car-status-occupied.png"),
    colorName: "statusOccupied",
  },
  out_of_service: {
    image: require("../../../assets/car-status-out-of-service.png"),
    colorName: "statusOutOfService",
  },
  unknown: {
    image: require("../../../assets/car-status-unknown.png"),
    colorName: "statusUnknown",
  },
};

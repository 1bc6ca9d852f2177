import type { ImageSourcePropType } from "react-native";

import type { ColorName } from "@/constants/theme";

import type { CarIcon } from "./types";

export const ROW_ICONS: Record<
  CarIcon,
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
  closed: {
    image: require("../../../assets/car-status-closed.png"),
    colorName: "textMuted",
  },
  unknown: {
    image: require("../../../assets/car-status-unknown.png"),
    colorName: "statusUnknown",
  },
  notice: {
    image: require("../../../assets/car-notice.png"),
    colorName: "textMuted",
  },
  warning: {
    image: require("../../../assets/car-warning.png"),
    colorName: "warning",
  },
  retry: {
    image: require("../../../assets/car-retry.png"),
    colorName: "accent",
  },
};

import type { MapPlatformServices } from "@/platform/map/types";

import { previewCamera } from "./previewCamera";
import { previewLocation } from "./previewLocation";
import { PreviewMapView } from "./PreviewMapView";
import { previewNotifications } from "./previewNotifications";

export const previewMapServices: MapPlatformServices = {
  MapView: PreviewMapView,
  location: previewLocation,
  notifications: previewNotifications,
  camera: previewCamera,
};

import { createPositionUploader } from "@/lib/alertPosition";
import { nativeCamera } from "@/platform/camera/nativeCamera";
import {
  defineBackgroundPositionTask,
  nativeLocation,
} from "@/platform/location/nativeLocation";
import { NativeMapView } from "@/platform/map/NativeMapView";
import type { MapPlatformServices } from "@/platform/map/types";
import { nativeNotifications } from "@/platform/notifications/nativeNotifications";

const uploadPosition = createPositionUploader();
defineBackgroundPositionTask((position) =>
  uploadPosition(position, Date.now()),
);

export const nativeMapServices: MapPlatformServices = {
  MapView: NativeMapView,
  location: nativeLocation,
  notifications: nativeNotifications,
  camera: nativeCamera,
};

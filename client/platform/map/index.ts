import { uploadAlertPosition } from "@/lib/alertPosition";
import { reportError } from "@/lib/reportError";
import { nativeCamera } from "@/platform/camera/nativeCamera";
import {
  defineBackgroundPositionTask,
  nativeLocation,
} from "@/platform/location/nativeLocation";
import { NativeMapView } from "@/platform/map/NativeMapView";
import type { MapPlatformServices } from "@/platform/map/types";
import { nativeNotifications } from "@/platform/notifications/nativeNotifications";

defineBackgroundPositionTask((position) =>
  uploadAlertPosition(position).catch(reportError),
);

export const nativeMapServices: MapPlatformServices = {
  MapView: NativeMapView,
  location: nativeLocation,
  notifications: nativeNotifications,
  camera: nativeCamera,
};

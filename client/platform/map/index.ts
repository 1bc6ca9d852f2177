import { nativeCamera } from "@/platform/camera/nativeCamera";
import { nativeLocation } from "@/platform/location/nativeLocation";
import { NativeMapView } from "@/platform/map/NativeMapView";
import type { MapPlatformServices } from "@/platform/map/types";
import { nativeNotifications } from "@/platform/notifications/nativeNotifications";

export const nativeMapServices: MapPlatformServices = {
  MapView: NativeMapView,
  location: nativeLocation,
  notifications: nativeNotifications,
  camera: nativeCamera,
};

import type { ComponentType, Ref } from "react";

import type { Bounds, Coordinates } from "@/lib/geography";
import type { CameraService } from "@/platform/camera/types";
import type { LocationService } from "@/platform/location/types";
import type { NotificationService } from "@/platform/notifications/types";

/** Every field is a primitive, so a marker renders again only when one of its values changes. */
export interface MapMarker extends Coordinates {
  id: string;
  /** `endpoint` ends a route, `position` is the device, and `vehicle` is an arrow that points up. */
  kind: "station" | "cluster" | "endpoint" | "position" | "vehicle";
  accessibilityLabel: string;
  /** The text of a `station` or `cluster` marker. */
  text?: string;
  status?: "available" | "occupied" | "out_of_service" | "unknown";
  isSelected?: boolean;
  /** Shrinks a `station` marker to its status icon, below the full-size pins. */
  isCompact?: boolean;
  /** Leaves the marker unfilled, to show that `status` may be outdated. */
  isOutdated?: boolean;
}

export interface MapPolyline {
  id: string;
  coordinates: readonly Coordinates[];
  isDashed?: boolean;
}

/** The size of the controls that cover each edge of the map, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Coordinates;
  /** The compass direction at the top of the screen, in degrees clockwise from north. */
  heading: number;
  /** Web Mercator zoom level: the equator is 256 × 2^`zoom` points long. */
  zoom: number;
}

export interface MapHandle {
  /** Fits `bounds` into the area inside the padding, with north at the top. */
  showBounds(bounds: Bounds): void;
  /** Moves and rotates the camera. It does not report a viewport change. */
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  padding: MapPadding;
  markers: readonly MapMarker[];
  polylines?: readonly MapPolyline[];
  /** Receives the area inside the padding, after each movement. */
  onViewportChange?: (bounds: Bounds) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called for a tap that hits no marker. */
  onPress?: () => void;
  /** Called while the user drags the map. */
  onPan?: () => void;
}

export interface MapPlatformServices {
  /** A map that fills its parent. */
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  notifications: NotificationService;
  camera: CameraService;
}

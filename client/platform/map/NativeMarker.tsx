import { memo, useEffect, useRef } from "react";
import { type MapMarker as MarkerInstance, Marker } from "react-native-maps";

import { getMarkerLayout, MarkerGraphic } from "@/components/map/MarkerGraphic";
import { useAppTheme } from "@/context/ThemeContext";
import type { MapMarker } from "@/platform/map/types";

/**
 * Android draws a marker from a bitmap of its content. Tracking view changes would capture every
 * marker repeatedly, so this one is captured only when its appearance changes.
 */
export const NativeMarker = memo(function NativeMarker(marker: MapMarker) {
  const { scheme } = useAppTheme();
  const markerRef = useRef<MarkerInstance>(null);
  const { text, status, isSelected, isCompact, isOutdated } = marker;
  const { height, anchorY, zIndex } = getMarkerLayout(marker);

  useEffect(() => {
    markerRef.current?.redraw();
  }, [scheme, text, status, isSelected, isCompact, isOutdated]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole="button"
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      tracksViewChanges={false}
      zIndex={zIndex}
    >
      <MarkerGraphic {...marker} />
    </Marker>
  );
});

import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Polyline, type Region } from "react-native-maps";

import { MAP_PALETTES } from "@/constants/mapPalette";
import { useAppTheme } from "@/context/ThemeContext";
import { type Bounds, type Coordinates, getCenter } from "@/lib/geography";
import { createGoogleMapStyle } from "@/platform/map/googleMapStyle";
import { NativeMarker } from "@/platform/map/NativeMarker";
import type { MapViewProps } from "@/platform/map/types";

/** Apple Maps takes an altitude, which halves with each zoom level. This is it at zoom level 0. */
const ALTITUDE_AT_ZOOM_0_METRES = 130_000_000;
const DASH_PATTERN = [4, 8];

function convertPoint({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertBounds(bounds: Bounds): Region {
  return {
    ...convertPoint(getCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  ref,
  initialBounds,
  padding,
  markers,
  polylines = [],
  onViewportChange,
  onMarkerPress,
  onPress,
  onPan,
}: MapViewProps) {
  const { colors, scheme } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  // The native map ignores padding and camera commands until it is ready.
  const [isReady, setIsReady] = useState(false);
  const requestedBounds = useRef(initialBounds);

  useEffect(() => {
    if (isReady)
      mapRef.current?.setRegion(convertBounds(requestedBounds.current));
  }, [isReady]);

  useImperativeHandle(ref, () => ({
    showBounds(bounds) {
      requestedBounds.current = bounds;
      // On iOS, `animateToRegion` mutes region events until an animated change ends. MapKit makes
      // a long move without animation, which would therefore never be reported.
      if (isReady)
        mapRef.current?.fitToCoordinates([
          { latitude: bounds.south, longitude: bounds.west },
          { latitude: bounds.north, longitude: bounds.east },
        ]);
    },
    moveCamera({ center, heading, zoom }) {
      const altitude = ALTITUDE_AT_ZOOM_0_METRES / 2 ** zoom;
      mapRef.current?.animateCamera({
        center: convertPoint(center),
        heading,
        zoom,
        altitude,
      });
    },
  }));

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      initialRegion={convertBounds(initialBounds)}
      mapPadding={isReady ? padding : undefined}
      customMapStyle={createGoogleMapStyle(MAP_PALETTES[scheme])}
      userInterfaceStyle={scheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        onViewportChange?.(convertRegion(region))
      }
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== "marker-press" && onPress?.()
      }
      onPanDrag={onPan}
    >
      {polylines.map(({ id, coordinates, isDashed }) => (
        <Polyline
          key={id}
          coordinates={coordinates.map(convertPoint)}
          lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          strokeColor={colors.info}
          strokeWidth={isDashed ? 4 : 5}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}

import type { MapStyleElement } from "react-native-maps";

import type { MapPalette } from "@/constants/mapPalette";

/** Builds the Google Maps style for Android. Apple Maps only has a light and a dark appearance. */
export function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  const createRule = (
    featureType: string,
    elementType: string,
    color: string,
  ): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    createRule("all", "geometry", palette.land),
    createRule("all", "labels.text.fill", palette.label),
    createRule("all", "labels.text.stroke", palette.land),
    createRule("administrative", "geometry.stroke", palette.border),
    createRule("poi.park", "geometry", palette.park),
    createRule("road", "geometry", palette.street),
    createRule("road.arterial", "geometry", palette.primaryRoad),
    createRule("road.highway", "geometry", palette.motorway),
    createRule("water", "geometry", palette.water),
    {
      featureType: "poi",
      elementType: "labels",
      stylers: [{ visibility: "off" }],
    },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}

import { z } from "zod";

import type { Place } from "@/api/generated";
import { zPlace } from "@/api/generated/zod.gen";
import { useStoredValue } from "@/hooks/useStoredValue";

const MAX_RECENT_PLACE_COUNT = 6;

const placesSchema = z.array(zPlace);
const NO_PLACES: Place[] = [];

interface RecentPlaces {
  /** Most recent first. */
  places: Place[];
  isLoaded: boolean;
  addPlace: (place: Place) => void;
}

export function useRecentPlaces(): RecentPlaces {
  const [places, setPlaces, isLoaded] = useStoredValue(
    "recentPlaces",
    placesSchema,
    NO_PLACES,
  );

  function addPlace(place: Place) {
    const otherPlaces = places.filter(
      ({ lat, lon }) => lat !== place.lat || lon !== place.lon,
    );
    setPlaces([place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT));
  }

  return { places, isLoaded, addPlace };
}

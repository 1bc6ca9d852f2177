import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { useRuntime } from "@/context/RuntimeContext";
import {
  createStationJourney,
  type Journey,
  type StationPlace,
} from "@/lib/guidance/journey";
import { type GuidanceState, isAtDestination } from "@/lib/guidance/state";

/** Renders again with each location fix. */
export function useGuidanceState(): GuidanceState {
  const { guidance } = useRuntime();
  return useSyncExternalStore(guidance.subscribe, guidance.getState);
}

export function useJourney(): Journey | null {
  const { guidance } = useRuntime();
  return useSyncExternalStore(
    guidance.subscribe,
    () => guidance.getState().journey,
  );
}

/** Returns the function that opens the navigator with `journey`. Null selects free drive. */
export function useStartGuidance(): (journey: Journey | null) => void {
  const navigation = useNavigation();
  const { guidance } = useRuntime();

  return (journey) => {
    guidance.setJourney(journey);
    navigation.navigate("Navigator", undefined, { pop: true });
  };
}

/** Like `useStartGuidance`, but keeps a journey whose current leg already ends at the station. */
export function useNavigateToStation(): (station: StationPlace) => void {
  const navigation = useNavigation();
  const { guidance } = useRuntime();
  const startGuidance = useStartGuidance();

  return (station) => {
    const state = guidance.getState();
    if (
      state.journey?.leg.target.stationId === station.id &&
      !isAtDestination(state)
    )
      navigation.navigate("Navigator", undefined, { pop: true });
    else startGuidance(createStationJourney(station));
  };
}

import { useNavigation } from "@react-navigation/native";

import type { StationFilters } from "@/api/generated";
import { useSignInGate } from "@/hooks/useSignInGate";
import { useStoredValue } from "@/hooks/useStoredValue";
import { useDefaultVehicle } from "@/hooks/useVehicles";
import {
  createApiFilters,
  EMPTY_FILTER_SELECTION,
  type FilterSelection,
  filterSelectionSchema,
} from "@/lib/stationFilters";

export interface FilterControl {
  selection: FilterSelection;
  filters: StationFilters;
  isLoaded: boolean;
  /** The model of the default car, if the driver has one. */
  carModel: string | undefined;
  updateSelection: (changes: Partial<FilterSelection>) => void;
  /** Without a car, this opens Vehicles, after Sign-in for a guest. */
  toggleFitsMyCar: () => void;
}

/** The map's filters, kept on the device. */
export function useStationFilters(): FilterControl {
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const vehicle = useDefaultVehicle();
  const [storedSelection, setSelection, isLoaded] = useStoredValue(
    "stationFilters",
    filterSelectionSchema,
    EMPTY_FILTER_SELECTION,
  );
  const selection = {
    ...storedSelection,
    fitsMyCar: storedSelection.fitsMyCar && !!vehicle,
  };

  function updateSelection(changes: Partial<FilterSelection>) {
    setSelection({ ...storedSelection, ...changes });
  }

  function toggleFitsMyCar() {
    updateSelection({ fitsMyCar: !selection.fitsMyCar, connectorTypes: [] });
    if (!vehicle) runSignedIn(() => navigation.navigate("Vehicles"));
  }

  return {
    selection,
    filters: createApiFilters(selection, vehicle?.connectorTypes ?? []),
    isLoaded,
    carModel: vehicle?.model,
    updateSelection,
    toggleFitsMyCar,
  };
}

import { z } from "zod";

import type { ConnectorType, StationFilters } from "@/api/generated";
import { zConnectorType } from "@/api/generated/zod.gen";

/** The connector types that a driver can choose. */
export const SELECTABLE_CONNECTOR_TYPES = [
  "CCS",
  "Type2",
  "CHAdeMO",
  "Schuko",
] as const;

/** The filters as the driver set them. `fitsMyCar` and `connectorTypes` exclude each other. */
export const filterSelectionSchema = z.object({
  fitsMyCar: z.boolean(),
  connectorTypes: z.array(zConnectorType),
  minPowerKw: z.number().nullable(),
  availableOnly: z.boolean(),
  highwayOnly: z.boolean(),
  hospitalityOnly: z.boolean(),
  networks: z.array(z.object({ id: z.string(), name: z.string() })),
});

export type FilterSelection = z.infer<typeof filterSelectionSchema>;

export const EMPTY_FILTER_SELECTION: FilterSelection = {
  fitsMyCar: false,
  connectorTypes: [],
  minPowerKw: null,
  availableOnly: false,
  highwayOnly: false,
  hospitalityOnly: false,
  networks: [],
};

export function countActiveFilters(selection: FilterSelection): number {
  return Object.values(selection).filter((value) =>
    Array.isArray(value) ? value.length > 0 : value,
  ).length;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

export function createApiFilters(
  {
    fitsMyCar,
    connectorTypes,
    minPowerKw,
    networks,
    ...flags
  }: FilterSelection,
  carConnectorTypes: ConnectorType[],
): StationFilters {
  return {
    ...flags,
    connectorTypes: fitsMyCar ? carConnectorTypes : connectorTypes,
    minPowerKw: minPowerKw ?? undefined,
    networkIds: networks.map((network) => network.id),
  };
}

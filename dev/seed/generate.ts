import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createBasemap } from "./basemap";
import { readCities } from "./cities";
import { createLandTest } from "./land";
import { createLocation, createTariffs } from "./ocpi-objects";
import { OsmBuilder } from "./osm-builder";
import { encodeOsmPbf } from "./osm-pbf";
import { createRandom } from "./random";
import { addRoadNetwork } from "./roads";
import { addSites } from "./sites";
import { createVehicleCatalogue } from "./vehicles";

/** Writes the sample data in the formats that the server imports. Every run writes the same bytes. */
export function generateSeed(outputDirectory: string): void {
  const context = {
    osm: new OsmBuilder(),
    random: createRandom("ohmward"),
    isOnLand: createLandTest(),
  };
  const cities = readCities();
  const sites = addSites(context, addRoadNetwork(context, cities));
  const locations = sites.map((site, index) =>
    createLocation(context.random, site, index + 1),
  );

  const contents = {
    "places.txt": cities.map((city) => `${city.row}\n`).join(""),
    "roads.osm.pbf": encodeOsmPbf(context.osm),
    "locations.json": JSON.stringify(locations),
    "tariffs.json": JSON.stringify(createTariffs()),
    "vehicles.json": JSON.stringify(createVehicleCatalogue()),
    "basemap.json": JSON.stringify(createBasemap(context.osm, cities)),
  };
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, content] of Object.entries(contents))
    writeFileSync(path.join(outputDirectory, name), content);
}

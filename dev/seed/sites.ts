// Chooses the positions of the sample stations, and adds the venues around them.
import type { City } from "./cities";
import { formatStreetName } from "./countries";
import { LONGITUDE_SCALE, offsetPosition, type Position } from "./geometry";
import type { OsmTags } from "./osm-pbf";
import {
  type Motorway,
  NODE_SPACING_KM,
  type RoadNetwork,
  type SeedContext,
} from "./roads";
import { addStreetGrid } from "./streets";

export interface Site {
  kind: "motorway" | "city";
  name: string;
  address: string;
  city: City;
  position: Position;
  /** The OCPI facility of the business that hosts the station. */
  facility?: string;
}

interface VenueType {
  facility?: string;
  namePattern: string;
  tags: OsmTags;
}

const MIN_GRID_POPULATION = 250_000;
const SERVICE_AREA_SPACING_KM = 55;
const VENUE_NAMES = [
  "Linden",
  "Aurora",
  "Meridian",
  "Bellevue",
  "Juniper",
  "Orangerie",
  "Panorama",
  "Flora",
  "Atlas",
  "Magnolia",
  "Corso",
  "Belvedere",
];

const HOST_TYPES: VenueType[] = [
  {
    facility: "HOTEL",
    namePattern: "Hotel #",
    tags: { tourism: "hotel", stars: "4", opening_hours: "24/7" },
  },
  {
    facility: "RESTAURANT",
    namePattern: "Restaurant #",
    tags: { amenity: "restaurant", opening_hours: "Mo-Su 11:00-23:00" },
  },
  {
    facility: "SUPERMARKET",
    namePattern: "# Market",
    tags: { shop: "supermarket", opening_hours: "Mo-Su 07:00-22:00" },
  },
];

const NEARBY_TYPES: VenueType[] = [
  {
    namePattern: "Café #",
    tags: { amenity: "cafe", opening_hours: "Mo-Su 06:00-22:00" },
  },
  {
    namePattern: "# Grill",
    tags: { amenity: "fast_food", opening_hours: "24/7" },
  },
  { namePattern: "# Park", tags: { leisure: "park" } },
  { namePattern: "# Playground", tags: { leisure: "playground" } },
  { namePattern: "WC", tags: { amenity: "toilets" } },
];

export function addSites(context: SeedContext, network: RoadNetwork): Site[] {
  const towns = [...network.centerNodes.keys()];
  const citySites = network.hubs.flatMap((city) => {
    const streetNameTowns = towns.filter(
      (town) =>
        town.countryCode === city.countryCode && /^\p{L}+$/u.test(town.name),
    );
    return city.population >= MIN_GRID_POPULATION
      ? addGridSites(context, network, city, streetNameTowns)
      : [
          createCitySite(
            context,
            city,
            formatStreetName(city.countryCode, city.name),
            city.position,
          ),
        ];
  });
  const sites = [
    ...citySites,
    ...network.motorways.flatMap((motorway) =>
      addServiceAreas(context, motorway),
    ),
  ];
  for (const site of sites) addNearbyVenues(context, site.position);
  return sites;
}

function addGridSites(
  context: SeedContext,
  network: RoadNetwork,
  city: City,
  streetNameTowns: City[],
): Site[] {
  const streets = addStreetGrid(
    context,
    city,
    network.centerNodes.get(city)!,
    streetNameTowns,
  );
  return streets
    .filter(() => context.random.getBoolean(0.7))
    .map((street) =>
      createCitySite(
        context,
        city,
        street.name,
        context.random.pickItem(street.nodes).position,
      ),
    );
}

function createCitySite(
  context: SeedContext,
  city: City,
  streetName: string,
  roadPosition: Position,
): Site {
  const { osm, random } = context;
  const position = offsetPosition(
    roadPosition,
    random.getNumber(-0.08, 0.08),
    random.getNumber(-0.08, 0.08),
  );
  const houseNumber = String(random.getInteger(1, 120));
  osm.addNode(position, {
    "addr:street": streetName,
    "addr:housenumber": houseNumber,
    "addr:city": city.name,
  });

  const address = `${streetName} ${houseNumber}`;
  if (!random.getBoolean(0.35))
    return { kind: "city", name: address, address, city, position };

  const host = random.pickItem(HOST_TYPES);
  const name = addVenue(context, host, offsetPosition(position, 0.015, 0.01));
  return {
    kind: "city",
    name,
    address,
    city,
    position,
    facility: host.facility,
  };
}

function addServiceAreas({ osm }: SeedContext, motorway: Motorway): Site[] {
  const areaCount = Math.max(
    1,
    Math.round(motorway.distanceKm / SERVICE_AREA_SPACING_KM),
  );
  return Array.from({ length: areaCount }, (_, index) => {
    const fraction = (index + 0.5) / areaCount;
    const nodeIndex = Math.floor(fraction * motorway.nodes.length);
    const exitNode = motorway.nodes[nodeIndex]!;
    const [city, otherCity] =
      fraction <= 0.5
        ? [motorway.from, motorway.to]
        : [motorway.to, motorway.from];
    const kilometre = Math.round(nodeIndex * NODE_SPACING_KM);
    const name = `${city.name} ${getCompassDirection(city.position, otherCity.position)}${areaCount > 2 ? ` ${index + 1}` : ""}`;

    const position = offsetPosition(exitNode.position, 0.15, 0.1);
    exitNode.tags = {
      highway: "motorway_junction",
      ref: String(kilometre),
      name,
    };
    osm.addWay([exitNode, osm.addNode(position)], {
      highway: "motorway_link",
      oneway: "no",
      destination: name,
    });
    return {
      kind: "motorway",
      name,
      address: `${motorway.ref}, km ${kilometre}`,
      city,
      position,
    };
  });
}

function addNearbyVenues(context: SeedContext, position: Position): void {
  const { random } = context;
  for (const type of NEARBY_TYPES.filter(() => random.getBoolean(0.5))) {
    const [distanceKm, angle] = [
      random.getNumber(0.08, 0.35),
      random.getNumber(0, 2 * Math.PI),
    ];
    addVenue(
      context,
      type,
      offsetPosition(
        position,
        distanceKm * Math.cos(angle),
        distanceKm * Math.sin(angle),
      ),
    );
  }
}

/** Adds a venue and returns its name. */
function addVenue(
  { osm, random }: SeedContext,
  type: VenueType,
  position: Position,
): string {
  const name = type.namePattern.replace("#", random.pickItem(VENUE_NAMES));
  osm.addNode(position, { ...type.tags, name });
  return name;
}

function getCompassDirection(from: Position, to: Position): string {
  const [east, north] = [(to[0] - from[0]) * LONGITUDE_SCALE, to[1] - from[1]];
  if (Math.abs(east) > Math.abs(north)) return east > 0 ? "East" : "West";
  return north > 0 ? "North" : "South";
}

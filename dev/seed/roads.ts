// A sample road network: motorways between large cities, main roads between towns, and ferries.
import type { City } from "./cities";
import {
  type CityLink,
  listCityLinks,
  removeRedundantLinks,
  selectConnectingLinks,
  selectSpacedCities,
} from "./city-links";
import { formatStreetName } from "./countries";
import { interpolatePosition, offsetPosition, type Position } from "./geometry";
import type { LandTest } from "./land";
import type { OsmBuilder } from "./osm-builder";
import type { OsmNode } from "./osm-pbf";
import type { Random } from "./random";

export interface Motorway extends CityLink {
  ref: string;
  /** The nodes outside the two cities. */
  nodes: OsmNode[];
}

export interface RoadNetwork {
  /** The node at the centre of each city that the roads reach. */
  centerNodes: Map<City, OsmNode>;
  /** The cities that motorways reach. */
  hubs: City[];
  motorways: Motorway[];
}

export interface SeedContext {
  osm: OsmBuilder;
  random: Random;
  isOnLand: LandTest;
}

export const NODE_SPACING_KM = 2.5;
const TOWN_SPACING_KM = 8;
const HUB_SPACING_KM = 34;
const MIN_HUB_POPULATION = 45_000;
const MAX_ROAD_LENGTH_KM = 280;
/** Number of segments at each end of a motorway that are city roads. */
const CITY_SEGMENT_COUNT = 2;

export function addRoadNetwork(
  context: SeedContext,
  cities: City[],
): RoadNetwork {
  const towns = selectSpacedCities(cities, TOWN_SPACING_KM);
  const hubs = selectSpacedCities(
    towns.filter((town) => town.population >= MIN_HUB_POPULATION),
    HUB_SPACING_KM,
  );
  const centerNodes = new Map(
    towns.map((town) => [town, context.osm.addNode(town.position)]),
  );
  const isRoad = (link: CityLink): boolean =>
    link.distanceKm <= MAX_ROAD_LENGTH_KM &&
    listCurvePositions(link, 0).every(context.isOnLand);

  const motorwayLinks = removeRedundantLinks(
    listCityLinks(hubs).filter(isRoad),
    1.3,
  );
  const motorways = motorwayLinks.map((link, index) =>
    addMotorway(
      context,
      link,
      addLinkNodes(context, link, centerNodes),
      `A${(index % 99) + 1}`,
    ),
  );

  const townLinks = listCityLinks(towns);
  const mainRoadLinks = removeRedundantLinks(townLinks.filter(isRoad), 1.9);
  for (const link of mainRoadLinks) {
    const name = formatStreetName(link.from.countryCode, link.to.name);
    context.osm.addWay(addLinkNodes(context, link, centerNodes), {
      highway: "primary",
      maxspeed: "80",
      name,
    });
  }

  for (const { from, to } of selectConnectingLinks(
    [...motorwayLinks, ...mainRoadLinks],
    townLinks,
  )) {
    const tags = {
      route: "ferry",
      motor_vehicle: "yes",
      name: `${from.name} – ${to.name}`,
    };
    context.osm.addWay([centerNodes.get(from)!, centerNodes.get(to)!], tags);
  }

  return { centerNodes, hubs, motorways };
}

function addMotorway(
  { osm }: SeedContext,
  link: CityLink,
  linkNodes: OsmNode[],
  ref: string,
): Motorway {
  const { from, to } = link;
  const nodes = linkNodes.slice(CITY_SEGMENT_COUNT, -CITY_SEGMENT_COUNT);
  const cityRoadTags = { highway: "primary", maxspeed: "50" };
  osm.addWay(linkNodes.slice(0, CITY_SEGMENT_COUNT + 1), {
    ...cityRoadTags,
    name: formatStreetName(from.countryCode, to.name),
  });
  osm.addWay(nodes, {
    highway: "motorway",
    oneway: "no",
    maxspeed: "130",
    ref,
  });
  osm.addWay(linkNodes.slice(-CITY_SEGMENT_COUNT - 1), {
    ...cityRoadTags,
    name: formatStreetName(to.countryCode, from.name),
  });
  return { ...link, ref, nodes };
}

/** Adds the nodes of a road that curves where the land allows it. */
function addLinkNodes(
  { osm, random, isOnLand }: SeedContext,
  link: CityLink,
  centerNodes: Map<City, OsmNode>,
): OsmNode[] {
  const curve = listCurvePositions(link, random.getNumber(-0.07, 0.07));
  const positions = curve.every(isOnLand) ? curve : listCurvePositions(link, 0);
  return [
    centerNodes.get(link.from)!,
    ...positions.map((position) => osm.addNode(position)),
    centerNodes.get(link.to)!,
  ];
}

/** Returns the positions between the two cities. `curvature` is the largest offset as a share of the length. */
function listCurvePositions(
  { from, to, distanceKm }: CityLink,
  curvature: number,
): Position[] {
  const segmentCount = Math.ceil(distanceKm / NODE_SPACING_KM);
  return Array.from({ length: segmentCount - 1 }, (_, index) => {
    const fraction = (index + 1) / segmentCount;
    const amplitudeKm = curvature * distanceKm;
    return offsetPosition(
      interpolatePosition(from.position, to.position, fraction),
      amplitudeKm * Math.sin(Math.PI * fraction),
      amplitudeKm * 0.5 * Math.sin(2 * Math.PI * fraction),
    );
  });
}

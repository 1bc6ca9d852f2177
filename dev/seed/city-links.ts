import { Delaunay } from "d3-delaunay";

import type { City } from "./cities";
import { getDistanceKm, LONGITUDE_SCALE } from "./geometry";

export interface CityLink {
  from: City;
  to: City;
  distanceKm: number;
}

/** Keeps, from largest to smallest, each city that is at least `spacingKm` from those kept. */
export function selectSpacedCities(cities: City[], spacingKm: number): City[] {
  const selected: City[] = [];
  for (const city of cities) {
    if (
      selected.every(
        (other) => getDistanceKm(city.position, other.position) >= spacingKm,
      )
    )
      selected.push(city);
  }
  return selected;
}

/** Returns the Delaunay edges between `cities`, shortest first. */
export function listCityLinks(cities: City[]): CityLink[] {
  const triangulation = Delaunay.from(
    cities,
    (city) => city.position[0] * LONGITUDE_SCALE,
    (city) => city.position[1],
  );
  return cities
    .flatMap((from, index) =>
      [...triangulation.neighbors(index)]
        .filter((neighborIndex) => neighborIndex > index)
        .map((neighborIndex) => cities[neighborIndex]!)
        .map((to) => ({
          from,
          to,
          distanceKm: getDistanceKm(from.position, to.position),
        })),
    )
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Drops each link for which two others through a common city are at most `maxDetourRatio` times as long. */
export function removeRedundantLinks(
  links: CityLink[],
  maxDetourRatio: number,
): CityLink[] {
  const distances = new Map<City, Map<City, number>>();
  const getDistances = (city: City): Map<City, number> => {
    if (!distances.has(city)) distances.set(city, new Map());
    return distances.get(city)!;
  };
  return links.filter(({ from, to, distanceKm }) => {
    const hasShortDetour = [...getDistances(from)].some(
      ([via, firstKm]) =>
        firstKm + (getDistances(to).get(via) ?? Infinity) <=
        distanceKm * maxDetourRatio,
    );
    if (hasShortDetour) return false;
    getDistances(from).set(to, distanceKm);
    getDistances(to).set(from, distanceKm);
    return true;
  });
}

/** Returns the shortest of `candidates` that join the components which `links` leave apart. */
export function selectConnectingLinks(
  links: CityLink[],
  candidates: CityLink[],
): CityLink[] {
  const parents = new Map<City, City>();
  const findRoot = (city: City): City => {
    let root = city;
    while (parents.has(root)) root = parents.get(root)!;
    return root;
  };
  const joinComponents = ({ from, to }: CityLink): boolean => {
    const [fromRoot, toRoot] = [findRoot(from), findRoot(to)];
    if (fromRoot !== toRoot) parents.set(fromRoot, toRoot);
    return fromRoot !== toRoot;
  };
  links.forEach(joinComponents);
  return candidates.filter(joinComponents);
}

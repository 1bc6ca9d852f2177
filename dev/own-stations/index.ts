/** The seed's own-platform stations, for `own-stations import` and for the station stand-in. */
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Charger } from "../../test/station/ocpp/charger";

const PASSWORD = "development-password";

/** Columns: id, city, country code, address, postal code, latitude, longitude. */
const SITES = [
  ["UTR", "Utrecht", "NL", "Jaarbeursplein 6", "3521 AL", 52.0886, 5.1063],
  ["AMS", "Amsterdam", "NL", "Europaplein 24", "1078 GZ", 52.3413, 4.8897],
  ["BRU", "Brussels", "BE", "Avenue du Port 86", "1000", 50.8647, 4.3489],
  ["CGN", "Cologne", "DE", "Messeplatz 1", "50679", 50.9452, 6.9813],
  ["FRA", "Frankfurt", "DE", "Europa-Allee 6", "60327", 50.1092, 8.6519],
  ["MUC", "Munich", "DE", "Arnulfstraße 60", "80335", 48.1442, 11.5453],
  ["BER", "Berlin", "DE", "Invalidenstraße 52", "10557", 52.5263, 13.3695],
  ["PAR", "Paris", "FR", "8 Boulevard de Bercy", "75012", 48.8389, 2.3786],
  ["LYS", "Lyon", "FR", "112 Cours Charlemagne", "69002", 45.7431, 4.8189],
  ["MIL", "Milan", "IT", "Viale Scarampo 12", "20148", 45.4832, 9.1521],
  ["VIE", "Vienna", "AT", "Am Hauptbahnhof 1", "1100", 48.1851, 16.3768],
  [
    "MAD",
    "Madrid",
    "ES",
    "Paseo de la Castellana 189",
    "28046",
    40.4652,
    -3.6897,
  ],
] as const;

const FAST_DC = { ratedPowerKw: 300, currentType: "DC" } as const;
const DC = { ratedPowerKw: 150, currentType: "DC" } as const;
const AC = { ratedPowerKw: 22, currentType: "AC" } as const;

/** Returns a site's two chargers, one for each OCPP version. Another car occupies the first point. */
function createChargers(
  siteId: string,
  countryCode: string,
  siteIndex: number,
): Charger[] {
  const evseIdPrefix = `${countryCode}*OHM*E${siteId}`;
  return [
    {
      identity: `OHM-${siteId}-1`,
      password: PASSWORD,
      protocol: "ocpp2.0.1",
      points: [
        {
          number: 1,
          evseId: `${evseIdPrefix}1`,
          supply: FAST_DC,
          otherCarSocPct: 30 + siteIndex,
        },
        { number: 2, evseId: `${evseIdPrefix}2`, supply: FAST_DC },
        { number: 3, evseId: `${evseIdPrefix}3`, supply: FAST_DC },
      ],
    },
    {
      identity: `OHM-${siteId}-2`,
      password: PASSWORD,
      protocol: "ocpp1.6",
      points: [
        { number: 1, evseId: `${evseIdPrefix}4`, supply: DC },
        { number: 2, evseId: `${evseIdPrefix}5`, supply: DC },
        { number: 3, evseId: `${evseIdPrefix}6`, supply: AC },
      ],
    },
  ];
}

export interface OwnStation {
  id: string;
  name: string;
  operator: string;
  address: string;
  postalCode: string;
  city: string;
  countryCode: string;
  lat: number;
  lon: number;
  openingHours: string;
  chargers: Charger[];
}

export const OWN_STATIONS: OwnStation[] = SITES.map(
  ([id, city, countryCode, address, postalCode, lat, lon], siteIndex) => ({
    id,
    name: `Ohmward Hub ${city}`,
    operator: "Ohmward",
    address,
    postalCode,
    city,
    countryCode,
    lat,
    lon,
    openingHours: "24/7",
    chargers: createChargers(id, countryCode, siteIndex),
  }),
);

function formatImportedCharger({
  identity,
  password,
  points,
}: Charger): object {
  return {
    identity,
    password,
    points: points.map(({ number, evseId, supply }) => ({
      number,
      evseId,
      connectors: [
        {
          type: supply.currentType === "DC" ? "CCS" : "Type2",
          currentType: supply.currentType,
          powerKw: supply.ratedPowerKw,
        },
      ],
    })),
  };
}

/** Writes the file for `own-stations import` and the stand-in's `STATION_CHARGERS_FILE`. */
export async function writeOwnStationFiles(
  outputDirectory: string,
  stations: OwnStation[] = OWN_STATIONS,
): Promise<{ importFile: string; chargersFile: string }> {
  const importFile = join(outputDirectory, "own-stations.json");
  const chargersFile = join(outputDirectory, "own-chargers.json");
  const importedStations = stations.map((station) => ({
    ...station,
    chargers: station.chargers.map(formatImportedCharger),
  }));
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(importFile, JSON.stringify(importedStations));
  await writeFile(
    chargersFile,
    JSON.stringify(stations.flatMap(({ chargers }) => chargers)),
  );
  return { importFile, chargersFile };
}

// Describes the sample stations and their prices as OCPI 2.2.1 objects.
import { ALPHA_3_CODES } from "./countries";
import { SEED_NETWORKS, type SeedNetwork } from "./networks";
import type { Random } from "./random";
import type { Site } from "./sites";

type OcpiObject = Record<string, unknown>;
type CurrentType = "AC" | "DC";

interface Plug {
  standard: string;
  currentType: CurrentType;
  powerKw: number;
}

const PARTY_COUNTRY_CODE = "NL";
const LAST_UPDATED = "2026-01-01T00:00:00Z";
/** Repeated values weight the draw. */
const EVSE_STATUSES = [
  ...Array<string>(12).fill("AVAILABLE"),
  ...Array<string>(7).fill("CHARGING"),
  "OUTOFORDER",
];
const DAYTIME_HOURS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  period_begin: "07:00",
  period_end: "22:00",
}));

export function createTariffs(): OcpiObject[] {
  return SEED_NETWORKS.flatMap((network) =>
    (["AC", "DC"] as const).map((currentType) => ({
      country_code: PARTY_COUNTRY_CODE,
      party_id: network.partyId,
      id: getTariffId(network, currentType),
      currency: "EUR",
      elements: [
        {
          price_components: [
            {
              type: "ENERGY",
              price:
                currentType === "AC"
                  ? network.acPricePerKwh
                  : network.dcPricePerKwh,
              step_size: 1,
            },
            { type: "TIME", price: network.pricePerHour, step_size: 1 },
          ],
        },
      ],
      last_updated: LAST_UPDATED,
    })),
  );
}

export function createLocation(
  random: Random,
  site: Site,
  id: number,
): OcpiObject {
  const network = random.pickItem(SEED_NETWORKS);
  // A few whole sites are offline or broken, so that every pin colour appears.
  const siteStatus =
    site.kind === "city" && random.getBoolean(0.1)
      ? random.pickItem(["UNKNOWN", "OUTOFORDER"])
      : undefined;

  return {
    country_code: PARTY_COUNTRY_CODE,
    party_id: network.partyId,
    id: `LOC${id}`,
    publish: true,
    name: site.name,
    address: site.address,
    city: site.city.name,
    country: ALPHA_3_CODES[site.city.countryCode],
    coordinates: {
      latitude: site.position[1].toFixed(6),
      longitude: site.position[0].toFixed(6),
    },
    parking_type: site.kind === "motorway" ? "ALONG_MOTORWAY" : "ON_STREET",
    operator: { name: network.name },
    facilities: site.facility ? [site.facility] : [],
    time_zone: site.city.timeZone,
    opening_times:
      site.facility === "SUPERMARKET"
        ? { twentyfourseven: false, regular_hours: DAYTIME_HOURS }
        : { twentyfourseven: true },
    evses: listPointPlugs(random, site).map((plugs, index) => ({
      uid: `${id}-${index + 1}`,
      evse_id: `${site.city.countryCode}*${network.partyId}*E${id}*${index + 1}`,
      physical_reference: `E0${index + 1}`,
      status: siteStatus ?? random.pickItem(EVSE_STATUSES),
      capabilities: ["REMOTE_START_STOP_CAPABLE", "RFID_READER"],
      connectors: plugs.map((plug, plugIndex) =>
        createConnector(network, plug, plugIndex + 1),
      ),
      last_updated: LAST_UPDATED,
    })),
    last_updated: LAST_UPDATED,
  };
}

/** Returns the plugs of each point of a site. */
function listPointPlugs(random: Random, site: Site): Plug[][] {
  const createCcs = (powerKw: number): Plug => ({
    standard: "IEC_62196_T2_COMBO",
    currentType: "DC",
    powerKw,
  });
  const createType2 = (powerKw: number): Plug => ({
    standard: "IEC_62196_T2",
    currentType: "AC",
    powerKw,
  });
  const chademo: Plug = { standard: "CHADEMO", currentType: "DC", powerKw: 50 };
  const schuko: Plug = {
    standard: "DOMESTIC_F",
    currentType: "AC",
    powerKw: 3.7,
  };
  const repeatPoint = (count: number, plug: Plug): Plug[][] =>
    Array.from({ length: count }, () => [plug]);

  if (site.kind === "motorway") {
    return [
      ...repeatPoint(
        random.getInteger(3, 7),
        createCcs(random.pickItem([150, 300, 350])),
      ),
      [createCcs(50), chademo],
    ];
  }
  if (random.getBoolean(0.3))
    return [
      ...repeatPoint(2, createCcs(random.pickItem([50, 150, 300]))),
      [createType2(22)],
    ];
  const points = repeatPoint(
    random.getInteger(1, 3),
    createType2(random.pickItem([11, 22])),
  );
  return random.getBoolean(0.1) ? [...points, [schuko]] : points;
}

function createConnector(
  network: SeedNetwork,
  plug: Plug,
  id: number,
): OcpiObject {
  const electricalLimits =
    plug.currentType === "DC"
      ? {
          format: "CABLE",
          power_type: "DC",
          max_voltage: 920,
          max_amperage: 500,
        }
      : {
          format: "SOCKET",
          power_type: plug.powerKw < 11 ? "AC_1_PHASE" : "AC_3_PHASE",
          max_voltage: 230,
          max_amperage: plug.powerKw < 22 ? 16 : 32,
        };
  return {
    id: String(id),
    standard: plug.standard,
    ...electricalLimits,
    max_electric_power: plug.powerKw * 1000,
    tariff_ids: [getTariffId(network, plug.currentType)],
    last_updated: LAST_UPDATED,
  };
}

function getTariffId(network: SeedNetwork, currentType: CurrentType): string {
  return `${network.partyId}-${currentType}`;
}

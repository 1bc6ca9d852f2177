// Real car models with approximate figures, in the Open EV Data format.
import { createHash } from "node:crypto";

type ModelRow = [
  brand: string,
  model: string,
  variant: string,
  releaseYear: number,
  batteryKwh: number,
  consumptionKwhPer100km: number,
  acPowerKw: number,
  dcPowerKw: number,
  dcPort?: string,
];

const MODELS: ModelRow[] = [
  ["Audi", "Q4 e-tron", "45", 2024, 77, 18.3, 11, 175],
  ["Audi", "Q6 e-tron", "quattro", 2024, 94.9, 19.6, 11, 270],
  ["BMW", "i4", "eDrive40", 2022, 80.7, 15.7, 11, 205],
  ["BMW", "iX1", "xDrive30", 2023, 64.7, 17, 11, 130],
  ["BYD", "Atto 3", "", 2023, 60.5, 18.3, 11, 88],
  ["BYD", "Seal", "RWD", 2023, 82.5, 17.2, 11, 150],
  ["Citroën", "ë-C4", "", 2021, 46.3, 16.2, 7.4, 100],
  ["Cupra", "Born", "58 kWh", 2022, 58, 16.6, 11, 120],
  ["Dacia", "Spring", "65", 2023, 25, 15.6, 6.6, 30],
  ["Fiat", "500e", "42 kWh", 2021, 37.3, 15.9, 11, 85],
  ["Ford", "Mustang Mach-E", "Extended Range", 2022, 91, 19, 11, 150],
  ["Hyundai", "Ioniq 5", "Long Range", 2022, 74, 19, 11, 233],
  ["Hyundai", "Kona Electric", "65 kWh", 2023, 65.4, 16.8, 11, 102],
  ["Kia", "EV6", "Long Range", 2022, 74, 18, 11, 233],
  ["Kia", "Niro EV", "", 2022, 64.8, 16.8, 11, 80],
  ["Mercedes-Benz", "EQA", "250+", 2023, 70.5, 16.8, 11, 100],
  ["Mercedes-Benz", "EQE", "350+", 2022, 90.6, 17.3, 11, 170],
  ["MG", "MG4", "64 kWh", 2022, 61.7, 17.1, 11, 140],
  ["Nissan", "Leaf", "40 kWh", 2019, 39, 16.6, 6.6, 46, "chademo"],
  ["Opel", "Corsa Electric", "50 kWh", 2021, 46.3, 15.7, 7.4, 100],
  ["Peugeot", "e-208", "50 kWh", 2021, 46.3, 16, 7.4, 100],
  ["Polestar", "2", "Long Range", 2023, 79, 16.6, 11, 205],
  ["Porsche", "Taycan", "Plus", 2024, 97, 17, 11, 320],
  ["Renault", "Megane E-Tech", "EV60", 2022, 60, 15.8, 22, 130],
  ["Renault", "Zoe", "R135", 2020, 52, 16.8, 22, 46],
  ["Škoda", "Enyaq", "85", 2024, 77, 17.1, 11, 135],
  ["Tesla", "Model 3", "Long Range", 2023, 75, 14.3, 11, 250],
  ["Tesla", "Model Y", "Long Range", 2022, 75, 16.9, 11, 250],
  ["Volkswagen", "ID.3", "Pro", 2023, 58, 16.6, 11, 120],
  ["Volkswagen", "ID.4", "Pro", 2024, 77, 17.3, 11, 175],
  ["Volvo", "EX30", "Extended Range", 2024, 64, 17.8, 11, 153],
];

/** Pairs of battery percentage and share of the peak power. */
const CURVE_SHAPE = [
  [0, 0.85],
  [15, 1],
  [40, 0.9],
  [60, 0.65],
  [80, 0.42],
  [100, 0.1],
] as const;

export function createVehicleCatalogue(): Record<string, unknown> {
  const data = MODELS.map(
    ([
      brand,
      model,
      variant,
      releaseYear,
      batteryKwh,
      consumption,
      acPowerKw,
      dcPowerKw,
      dcPort = "ccs",
    ]) => ({
      id: deriveUuid(`${brand} ${model}`),
      brand,
      brand_id: deriveUuid(brand),
      model,
      variant,
      vehicle_type: "car",
      release_year: releaseYear,
      usable_battery_size: batteryKwh,
      energy_consumption: { average_consumption: consumption },
      ac_charger: {
        ports: ["type2"],
        usable_phases: acPowerKw < 11 ? 1 : 3,
        max_power: acPowerKw,
      },
      dc_charger: {
        ports: [dcPort],
        max_power: dcPowerKw,
        charging_curve: CURVE_SHAPE.map(([percentage, share]) => ({
          percentage,
          power: Math.round(dcPowerKw * share),
        })),
        is_default_charging_curve: true,
      },
    }),
  );
  return { meta: { overall_count: data.length }, data };
}

function deriveUuid(name: string): string {
  return createHash("sha256")
    .update(name)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

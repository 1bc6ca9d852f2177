/** A fictional charging network. Prices are in euros, without VAT. */
export interface SeedNetwork {
  name: string;
  partyId: string;
  acPricePerKwh: number;
  dcPricePerKwh: number;
  pricePerHour: number;
  plan?: { name: string; discountPct: number; monthlyEur: number };
}

export const SEED_NETWORKS: SeedNetwork[] = [
  {
    name: "Kestrel Charge",
    partyId: "KES",
    acPricePerKwh: 0.38,
    dcPricePerKwh: 0.52,
    pricePerHour: 0,
    plan: { name: "Highway Plus", discountPct: 20, monthlyEur: 7.99 },
  },
  {
    name: "Brightlane",
    partyId: "BRL",
    acPricePerKwh: 0.34,
    dcPricePerKwh: 0.48,
    pricePerHour: 1,
    plan: { name: "Brightlane City", discountPct: 15, monthlyEur: 3.99 },
  },
  {
    name: "Nordvolta",
    partyId: "NVO",
    acPricePerKwh: 0.41,
    dcPricePerKwh: 0.59,
    pricePerHour: 0,
    plan: { name: "Nordvolta Pass", discountPct: 30, monthlyEur: 11.99 },
  },
  {
    name: "Solenzo",
    partyId: "SLZ",
    acPricePerKwh: 0.36,
    dcPricePerKwh: 0.44,
    pricePerHour: 0,
  },
];

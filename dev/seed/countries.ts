/** ISO 3166-1 alpha-3 codes, which OCPI uses, of the seeded countries by their alpha-2 code. */
// prettier-ignore
export const ALPHA_3_CODES: Record<string, string> = {
  AL: "ALB", AT: "AUT", BA: "BIH", BE: "BEL", BG: "BGR", CH: "CHE", CZ: "CZE", DE: "DEU",
  DK: "DNK", EE: "EST", ES: "ESP", FI: "FIN", FR: "FRA", GB: "GBR", GR: "GRC", HR: "HRV",
  HU: "HUN", IE: "IRL", IT: "ITA", LT: "LTU", LU: "LUX", LV: "LVA", ME: "MNE", MK: "MKD",
  NL: "NLD", NO: "NOR", PL: "POL", PT: "PRT", RO: "ROU", RS: "SRB", SE: "SWE", SI: "SVN",
  SK: "SVK",
};

const STREET_NAME_PATTERNS: Record<string, string> = {
  AT: "#-Straße",
  CH: "#-Straße",
  DE: "#-Straße",
  ES: "Calle de #",
  FR: "Rue de #",
  IT: "Via #",
  NL: "#straat",
  PT: "Rua de #",
};

/** Names a sample street after a town, in the style of the country. */
export function formatStreetName(
  countryCode: string,
  townName: string,
): string {
  return (STREET_NAME_PATTERNS[countryCode] ?? "# Road").replace("#", townName);
}

export interface DataCredit {
  subject: "roads" | "places" | "vehicles" | "stations";
  /** The wording that the licence or the publisher asks for. */
  name: string;
  licence: string;
}

/** The open data that the server's import commands read. */
export const DATA_CREDITS: DataCredit[] = [
  {
    subject: "roads",
    name: "© OpenStreetMap contributors",
    licence: "ODbL 1.0",
  },
  {
    subject: "roads",
    name: "ETISplus road network: Speth, Sauter, Plötz and Signer (2021), Fraunhofer ISI",
    licence: "CC BY 4.0",
  },
  { subject: "places", name: "GeoNames", licence: "CC BY 4.0" },
  {
    subject: "vehicles",
    name: "Open EV Data (https://github.com/KilowattApp/open-ev-data)",
    licence: "MIT",
  },
  { subject: "stations", name: "NDW / DOT-NL", licence: "CC0" },
  { subject: "stations", name: "Bundesnetzagentur.de", licence: "CC BY 4.0" },
  {
    subject: "stations",
    name: "transport.data.gouv.fr",
    licence: "Licence Ouverte 2.0",
  },
  { subject: "stations", name: "DGT / MITECO", licence: "CC BY" },
  {
    subject: "stations",
    name: "Arnold Clark, char.gy, ChargePlace Scotland, Clenergy EV, Go Zero, MFG EV Power",
    licence: "Public Charge Point Regulations 2023",
  },
  {
    subject: "stations",
    name: "© Open Charge Map contributors",
    licence: "CC BY-SA 4.0",
  },
];

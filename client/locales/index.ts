import type { Language } from "@/api/generated";

import * as de from "./de";
import * as en from "./en";
import * as es from "./es";
import * as fr from "./fr";
import * as it from "./it";
import * as nl from "./nl";

/** English defines the keys, so a key that another language lacks is a type error. */
function createResources(namespaces: typeof en) {
  const {
    alerts,
    auth,
    charging,
    common,
    favourites,
    map,
    station,
    trip,
    vehicles,
    wallet,
  } = namespaces;

  return {
    ...namespaces,
    /** Each area's words for the API's error codes. */
    errors: {
      ...common.errors,
      ...alerts.errors,
      ...auth.errors,
      ...charging.errors,
      ...favourites.errors,
      ...map.errors,
      ...station.errors,
      ...trip.errors,
      ...vehicles.errors,
      ...wallet.errors,
    },
  };
}

export type Resources = ReturnType<typeof createResources>;

export const resources: Record<Language, Resources> = {
  en: createResources(en),
  de: createResources(de),
  es: createResources(es),
  fr: createResources(fr),
  it: createResources(it),
  nl: createResources(nl),
};

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  it: "Italiano",
  nl: "Nederlands",
};

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Resources, resources } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Resources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources,
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

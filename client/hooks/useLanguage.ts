import { type Locale, useLocales } from "expo-localization";

import type { Language } from "@/api/generated";
import { zLanguage } from "@/api/generated/zod.gen";
import { usePreferences } from "@/context/PreferencesContext";

/** Returns the chosen language, or else the first of the phone's that the app has, or English. */
export function selectLanguage(
  language: Language | "system",
  deviceLocales: readonly Locale[],
): Language {
  if (language !== "system") return language;
  const deviceLanguages = deviceLocales.map(
    ({ languageCode }) => zLanguage.safeParse(languageCode).data,
  );
  return deviceLanguages.find(Boolean) ?? "en";
}

export function useLanguage(): Language {
  const { language } = usePreferences().preferences;
  return selectLanguage(language, useLocales());
}

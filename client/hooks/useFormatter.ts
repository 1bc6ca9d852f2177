import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { createFormatter, type Formatter } from "@/lib/formatter";
import { i18n } from "@/lib/i18n";

const formattersByLocale = new Map<string, Formatter>();

export function getFormatter(
  language: string,
  regionCode: string | null,
): Formatter {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const formatter =
    formattersByLocale.get(locale) ??
    createFormatter(locale, i18n.getFixedT(locale));
  formattersByLocale.set(locale, formatter);
  return formatter;
}

/** Formats numbers, money and dates in the app's language, as the phone's region writes them. */
export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  const [{ regionCode }] = useLocales();
  return getFormatter(language, regionCode);
}

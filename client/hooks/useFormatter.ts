import { useLocales } from "expo-localization";

import { createFormatter, type Formatter } from "@/lib/formatter";
import { i18n } from "@/lib/i18n";

const formattersByLocale = new Map<string, Formatter>();

function getFormatter(locale: string): Formatter {
  const formatter =
    formattersByLocale.get(locale) ?? createFormatter(locale, i18n.t);
  formattersByLocale.set(locale, formatter);
  return formatter;
}

/** Formats numbers, money and dates in the device's locale. */
export function useFormatter(): Formatter {
  const [locale] = useLocales();
  return getFormatter(locale.languageTag);
}

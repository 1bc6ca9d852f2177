import { useTranslation } from "react-i18next";

import type { Language } from "@/api/generated";
import { zLanguage } from "@/api/generated/zod.gen";

/** Returns the language in which the app is shown. */
export function useLanguage(): Language {
  return zLanguage.parse(useTranslation().i18n.language);
}

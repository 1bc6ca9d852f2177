import { useEffect, useLayoutEffect } from "react";

import { useAccount, useUpdateAccount } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { i18n } from "@/lib/i18n";
import { reportError } from "@/lib/reportError";

/** Applies the language to the app, and to the account's mail, notifications and receipts. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const accountLanguage = useAccount().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      updateAccount({ body: { language } }, { onError: reportError });
    }
  }, [isOnline, accountLanguage, language, updateAccount]);
}

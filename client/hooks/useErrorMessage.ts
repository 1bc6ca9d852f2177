import { useTranslation } from "react-i18next";

import { getErrorTextKey } from "@/api/errors";

/**
 * Returns the driver's words for `error`, and follows a change of language. The React Compiler
 * would memoize a call of `getErrorMessage` on `error` alone.
 */
export function useErrorMessage(error: unknown): string {
  const { t } = useTranslation("errors");
  return t(getErrorTextKey(error));
}

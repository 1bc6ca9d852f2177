import type { AnyFormApi } from "@tanstack/react-form";

import { getErrorBody, getErrorCode, getErrorMessage } from "@/api/errors";
import { i18n } from "@/lib/i18n";

/** Returns the names of the request fields that the server refused. */
export function getRefusedFields(error: unknown): string[] {
  return Object.keys(getErrorBody(error)?.fields ?? {});
}

/** Shows the server's refusal beside each field that it names, until that field changes. */
export function showFieldErrors(form: AnyFormApi, error: unknown): void {
  const message =
    getErrorCode(error) === "validation_failed"
      ? i18n.t("validation.invalid")
      : getErrorMessage(error);
  const fields = Object.fromEntries(
    getRefusedFields(error).map((name) => [name, message]),
  );
  form.setErrorMap({ onSubmit: { fields } });
}

/** Withdraws the server's refusals, for when a change to another field may have resolved them. */
export function clearFieldErrors(form: AnyFormApi): void {
  form.setErrorMap({ onSubmit: { fields: {} } });
}

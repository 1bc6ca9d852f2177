import { type AnyFieldApi, createFormHookContexts } from "@tanstack/react-form";

export const { fieldContext, formContext, useFieldContext } =
  createFormHookContexts();

/** Returns the first error of a field, which is a string or a Standard Schema issue. */
export function getFirstError(state: AnyFieldApi["state"]): string | undefined {
  const error: string | { message: string } | undefined = state.meta.errors[0];
  return typeof error === "string" ? error : error?.message;
}

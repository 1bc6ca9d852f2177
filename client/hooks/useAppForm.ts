import { createFormHook } from "@tanstack/react-form";

import { DecimalField } from "@/components/form/DecimalField";
import { fieldContext, formContext } from "@/components/form/formContext";
import { PasswordField } from "@/components/form/PasswordField";
import { TextField } from "@/components/form/TextField";

/**
 * TanStack Form with the app's fields. Pass `validationLogic: revalidateLogic()` and the request's
 * generated schema as `validators.onDynamic`, to validate on submit and then on each change.
 */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { DecimalField, PasswordField, TextField },
  formComponents: {},
});

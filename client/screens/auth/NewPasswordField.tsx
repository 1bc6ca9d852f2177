import { useTranslation } from "react-i18next";

import { PasswordField } from "@/components/form/PasswordField";
import type { TextInputBoxProps } from "@/components/TextInputBox";

/** The last field of a form that sets a password. */
export function NewPasswordField(
  props: Partial<
    Pick<TextInputBoxProps, "ref" | "label" | "hint" | "onSubmitEditing">
  >,
) {
  const { t } = useTranslation("auth");

  return (
    <PasswordField
      label={t("newPassword")}
      placeholder={t("signUp.passwordPlaceholder")}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

import { useTranslation } from "react-i18next";

import { PasswordField } from "@/components/form/PasswordField";
import type { TextInputBoxProps } from "@/components/TextInputBox";

/** The last field of a form that sets a password. */
export function NewPasswordField(
  props: Partial<Pick<TextInputBoxProps, "ref" | "label" | "onSubmitEditing">>,
) {
  const { t } = useTranslation("auth");

  return (
    <PasswordField
      label={t("newPassword")}
      hint={t("passwordRule")}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

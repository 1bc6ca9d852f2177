import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/TextField";
import type { TextInputBoxProps } from "@/components/TextInputBox";

interface CodeFieldProps extends Pick<TextInputBoxProps, "onSubmitEditing"> {
  /** The address to which the code was sent. */
  email: string;
}

export function CodeField({ email, onSubmitEditing }: CodeFieldProps) {
  const { t } = useTranslation("auth");

  return (
    <TextField
      label={t("code.label")}
      hint={t("code.hint", { email })}
      icon="hash"
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="done"
      onSubmitEditing={onSubmitEditing}
    />
  );
}

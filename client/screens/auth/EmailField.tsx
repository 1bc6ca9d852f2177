import { useTranslation } from "react-i18next";

import { useFieldContext } from "@/components/form/formContext";
import { TextField } from "@/components/form/TextField";
import type { TextInputBoxProps } from "@/components/TextInputBox";

export function EmailField(
  props: Pick<TextInputBoxProps, "ref" | "onSubmitEditing">,
) {
  const { t } = useTranslation("auth");
  const field = useFieldContext<string>();

  return (
    <TextField
      label={t("email")}
      placeholder={t("emailPlaceholder")}
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      // Keyboards append a space to a suggested address.
      onChangeText={(text) => field.handleChange(text.trim())}
      {...props}
    />
  );
}

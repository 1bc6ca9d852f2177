import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput } from "react-native";

import { signUpMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zSignUpRequest } from "@/api/generated/zod.gen";
import { useAppForm } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import { showFieldErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/types";
import { AuthLayout } from "@/screens/auth/AuthLayout";
import { EmailField } from "@/screens/auth/EmailField";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

import { AuthSubmit } from "./AuthSubmit";
import { NewPasswordField } from "./NewPasswordField";

export default function SignUpScreen({
  navigation,
}: StackScreenProps<"SignUp">) {
  const { t } = useTranslation("auth");
  const language = useLanguage();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const { completeSignIn } = useAuthFlow();
  const signUp = useMutation({
    ...signUpMutation(),
    gcTime: 0,
    onSuccess: completeSignIn,
  });
  const form = useAppForm({
    defaultValues: { displayName: "", email: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zSignUpRequest.omit({ language: true }) },
    onSubmit: ({ value, formApi }) =>
      signUp.mutate(
        { body: { ...value, language } },
        { onError: (error) => showFieldErrors(formApi, error) },
      ),
  });

  return (
    <AuthLayout mode="signUp" onSwitchMode={() => navigation.replace("SignIn")}>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t("signUp.name")}
            placeholder={t("signUp.namePlaceholder")}
            icon="user"
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="email">
        {() => (
          <EmailField
            ref={emailInput}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {() => (
          <NewPasswordField
            ref={passwordInput}
            label={t("password")}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <AuthSubmit
        label={t("signUp.submit")}
        mutation={signUp}
        onPress={form.handleSubmit}
      />
    </AuthLayout>
  );
}

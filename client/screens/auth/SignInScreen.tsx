import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { logInMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zLoginRequest } from "@/api/generated/zod.gen";
import { Banner } from "@/components/Banner";
import { TextLink } from "@/components/TextLink";
import { spacing } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { useAppForm } from "@/hooks/useAppForm";
import { showFieldErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/types";
import { AuthLayout } from "@/screens/auth/AuthLayout";
import { EmailField } from "@/screens/auth/EmailField";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

import { AuthSubmit } from "./AuthSubmit";

export default function SignInScreen({
  navigation,
}: StackScreenProps<"SignIn">) {
  const { t } = useTranslation("auth");
  const { state } = useAuth();
  const passwordInput = useRef<TextInput>(null);
  const { completeSignIn } = useAuthFlow();
  const logIn = useMutation({
    ...logInMutation(),
    gcTime: 0,
    onSuccess: completeSignIn,
  });
  const form = useAppForm({
    defaultValues: { email: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zLoginRequest },
    onSubmit: ({ value, formApi }) =>
      logIn.mutate(
        { body: value },
        { onError: (error) => showFieldErrors(formApi, error) },
      ),
  });

  return (
    <AuthLayout mode="signIn" onSwitchMode={() => navigation.replace("SignUp")}>
      {state.status === "signedOut" && state.cause === "expired" && (
        <Banner
          icon="lock"
          title={t("signIn.expiredTitle")}
          message={t("signIn.expiredMessage")}
        />
      )}
      <form.AppField name="email">
        {() => (
          <EmailField onSubmitEditing={() => passwordInput.current?.focus()} />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            ref={passwordInput}
            label={t("password")}
            placeholder={t("signIn.passwordPlaceholder")}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <View style={styles.forgotPassword}>
        <TextLink
          label={t("signIn.forgotPassword")}
          onPress={() =>
            navigation.replace("ResetPassword", {
              email: form.getFieldValue("email"),
            })
          }
        />
      </View>
      <AuthSubmit
        label={t("signIn.submit")}
        mutation={logIn}
        onPress={form.handleSubmit}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignItems: "flex-end",
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
});

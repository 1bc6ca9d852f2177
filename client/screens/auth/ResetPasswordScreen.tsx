import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import {
  requestPasswordResetMutation,
  resetPasswordMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import {
  zPasswordResetCodeRequest,
  zResetPasswordRequest,
} from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { TextLink } from "@/components/TextLink";
import { spacing } from "@/constants/theme";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { showFieldErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/types";
import { AuthLayout } from "@/screens/auth/AuthLayout";
import { CodeField } from "@/screens/auth/CodeField";
import { EmailField } from "@/screens/auth/EmailField";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

interface RequestCodeFormProps {
  email: string;
  onSent: (email: string) => void;
}

function RequestCodeForm({ email, onSent }: RequestCodeFormProps) {
  const { t } = useTranslation("auth");
  const offlineReason = useOfflineReason();
  const requestCode = useMutation(requestPasswordResetMutation());
  const form = useAppForm({
    defaultValues: { email },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zPasswordResetCodeRequest },
    onSubmit: ({ value, formApi }) =>
      requestCode.mutate(
        { body: value },
        {
          onSuccess: () => onSent(value.email),
          onError: (error) => showFieldErrors(formApi, error),
        },
      ),
  });

  return (
    <>
      <form.AppField name="email">
        {() => <EmailField onSubmitEditing={() => form.handleSubmit()} />}
      </form.AppField>
      <FormErrorBanner error={requestCode.error} />
      <ActionButton
        label={t("code.send")}
        isLoading={requestCode.isPending}
        disabledReason={offlineReason}
        onPress={form.handleSubmit}
        style={styles.submit}
      />
    </>
  );
}

interface NewPasswordFormProps {
  email: string;
  onRequestNewCode: () => void;
}

function NewPasswordForm({ email, onRequestNewCode }: NewPasswordFormProps) {
  const { t } = useTranslation("auth");
  const offlineReason = useOfflineReason();
  const passwordInput = useRef<TextInput>(null);
  const { completeSignIn } = useAuthFlow();
  const reset = useMutation({
    ...resetPasswordMutation(),
    gcTime: 0,
    onSuccess: completeSignIn,
  });
  const form = useAppForm({
    defaultValues: { email, code: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zResetPasswordRequest },
    onSubmit: ({ value, formApi }) =>
      reset.mutate(
        { body: value },
        { onError: (error) => showFieldErrors(formApi, error) },
      ),
  });

  return (
    <>
      <form.AppField name="code">
        {() => (
          <CodeField
            email={email}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            ref={passwordInput}
            label={t("newPassword")}
            placeholder={t("signUp.passwordPlaceholder")}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <FormErrorBanner error={reset.error} />
      <ActionButton
        label={t("resetPassword.submit")}
        isLoading={reset.isPending}
        disabledReason={offlineReason}
        onPress={form.handleSubmit}
        style={styles.submit}
      />
      <TextLink label={t("code.resend")} onPress={onRequestNewCode} />
    </>
  );
}

export default function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<"ResetPassword">) {
  const { email } = route.params;
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(recipient: string) {
    navigation.setParams({ email: recipient });
    setIsCodeSent(true);
  }

  return (
    <AuthLayout
      mode="resetPassword"
      onSwitchMode={() => navigation.replace("SignIn")}
    >
      {isCodeSent ? (
        <NewPasswordForm
          email={email}
          onRequestNewCode={() => setIsCodeSent(false)}
        />
      ) : (
        <RequestCodeForm email={email} onSent={handleSent} />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.md },
});

import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput } from "react-native";

import {
  requestPasswordResetMutation,
  resetPasswordMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import {
  zPasswordResetCodeRequest,
  zResetPasswordRequest,
} from "@/api/generated/zod.gen";
import { TextLink } from "@/components/TextLink";
import { useAppForm } from "@/hooks/useAppForm";
import { showFieldErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/types";
import { AuthLayout } from "@/screens/auth/AuthLayout";
import { CodeField } from "@/screens/auth/CodeField";
import { EmailField } from "@/screens/auth/EmailField";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

import { AuthSubmit } from "./AuthSubmit";
import { NewPasswordField } from "./NewPasswordField";

interface RequestCodeFormProps {
  email: string;
  onSent: (email: string) => void;
}

function RequestCodeForm({ email, onSent }: RequestCodeFormProps) {
  const { t } = useTranslation("auth");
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
      <AuthSubmit
        label={t("code.send")}
        mutation={requestCode}
        onPress={form.handleSubmit}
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
        {() => (
          <NewPasswordField
            ref={passwordInput}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <AuthSubmit
        label={t("resetPassword.submit")}
        mutation={reset}
        onPress={form.handleSubmit}
      />
      <TextLink label={t("code.resend")} onPress={onRequestNewCode} />
    </>
  );
}

export default function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<"ResetPassword">) {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(recipient: string) {
    navigation.setParams({ email: recipient });
    setIsCodeSent(true);
  }

  return (
    <AuthLayout
      mode="resetPassword"
      tagline={isCodeSent ? t("resetPassword.codeSent") : undefined}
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

import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { requestEmailVerificationMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zVerifyEmailRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { ModalSheet } from "@/components/ModalSheet";
import { useVerifyEmail } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { showFieldErrors } from "@/lib/formErrors";
import { CodeField } from "@/screens/auth/CodeField";

interface VerifyEmailSheetProps {
  email: string;
  onClose: () => void;
}

export function VerifyEmailSheet({ email, onClose }: VerifyEmailSheetProps) {
  const { t } = useTranslation(["account", "auth"]);
  const offlineReason = useOfflineReason();
  const verify = useVerifyEmail();
  const resend = useMutation(requestEmailVerificationMutation());
  const form = useAppForm({
    defaultValues: { code: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zVerifyEmailRequest },
    onSubmit: ({ value, formApi }) =>
      verify.mutate(
        { body: value },
        {
          onSuccess: onClose,
          onError: (error) => showFieldErrors(formApi, error),
        },
      ),
  });

  return (
    <ModalSheet
      visible
      title={t("verification.title")}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label={t("verification.submit")}
            isLoading={verify.isPending}
            disabledReason={offlineReason}
            onPress={form.handleSubmit}
          />
          <ActionButton
            label={t("auth:code.resend")}
            variant="ghost"
            isLoading={resend.isPending}
            onPress={() => resend.mutate({})}
          />
        </>
      }
    >
      <form.AppField name="code">
        {() => (
          <CodeField
            email={email}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {resend.isSuccess && (
        <Banner
          icon="check-circle"
          tone="accent"
          message={t("verification.resent")}
        />
      )}
      <FormErrorBanner error={verify.error ?? resend.error} />
    </ModalSheet>
  );
}

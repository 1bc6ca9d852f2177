import { revalidateLogic } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { changePasswordMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zChangePasswordRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { Footnote } from "@/components/Footnote";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { ModalSheet } from "@/components/ModalSheet";
import { useToast } from "@/context/ToastContext";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { showFieldErrors } from "@/lib/formErrors";
import { NewPasswordField } from "@/screens/auth/NewPasswordField";

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("account");
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const newPasswordInput = useRef<TextInput>(null);
  const change = useMutation({
    ...changePasswordMutation(),
    gcTime: 0,
    onSuccess() {
      showToast(t("password.changed"));
      onClose();
    },
  });
  const form = useAppForm({
    defaultValues: { currentPassword: "", newPassword: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zChangePasswordRequest },
    onSubmit: ({ value, formApi }) =>
      change.mutate(
        { body: value },
        { onError: (error) => showFieldErrors(formApi, error) },
      ),
  });

  return (
    <ModalSheet
      visible
      title={t("password.change")}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("password.submit")}
          isLoading={change.isPending}
          disabledReason={offlineReason}
          onPress={form.handleSubmit}
        />
      }
    >
      <form.AppField name="currentPassword">
        {(field) => (
          <field.PasswordField
            label={t("password.current")}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {() => (
          <NewPasswordField
            ref={newPasswordInput}

            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Footnote icon="info" text={t("password.hint")} />
      <FormErrorBanner error={change.error} />
    </ModalSheet>
  );
}

import { revalidateLogic } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";

import type { RfidOrder } from "@/api/generated";
import { zActivateRfidTokenRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { ModalSheet } from "@/components/ModalSheet";
import { useToast } from "@/context/ToastContext";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useActivateRfidToken } from "@/hooks/useRfidOrders";
import { showFieldErrors } from "@/lib/formErrors";

interface ActivationSheetProps {
  order: RfidOrder;
  onClose: () => void;
}

export function ActivationSheet({ order, onClose }: ActivationSheetProps) {
  const { t } = useTranslation("wallet");
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const activate = useActivateRfidToken();

  function handleActivated() {
    showToast(t("rfid.activation.done"));
    onClose();
  }

  const form = useAppForm({
    defaultValues: { tokenUid: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zActivateRfidTokenRequest },
    onSubmit: ({ value, formApi }) =>
      activate.mutate(
        { path: { id: order.id }, body: value },
        {
          onSuccess: handleActivated,
          onError: (error) => showFieldErrors(formApi, error),
        },
      ),
  });

  return (
    <ModalSheet
      visible
      title={t(`rfid.activation.title.${order.format}`)}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("rfid.activation.submit")}
          isLoading={activate.isPending}
          disabledReason={offlineReason}
          onPress={form.handleSubmit}
        />
      }
    >
      <form.AppField name="tokenUid">
        {(field) => (
          <field.TextField
            label={t("rfid.activation.number")}
            hint={t("rfid.activation.hint")}
            icon="hash"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <FormErrorBanner error={activate.error} />
    </ModalSheet>
  );
}

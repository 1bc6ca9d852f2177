import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createSuggestionMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zCreateSuggestionRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { useToast } from "@/context/ToastContext";
import { useAppForm } from "@/hooks/useAppForm";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useSignInGate } from "@/hooks/useSignInGate";
import { showFieldErrors } from "@/lib/formErrors";

const MAX_CHARACTER_COUNT =
  zCreateSuggestionRequest.shape.text.maxLength ?? Infinity;

/** Counts code points, as the server does. `length` would count an emoji twice. */
function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function SuggestionForm() {
  const { t } = useTranslation(["account", "common"]);
  const { formatNumber } = useFormatter();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const runSignedIn = useSignInGate();
  const send = useMutation(createSuggestionMutation());
  const form = useAppForm({
    defaultValues: { text: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zCreateSuggestionRequest },
    onSubmit: ({ value, formApi }) =>
      runSignedIn(() =>
        send.mutate(
          { body: value },
          {
            onSuccess() {
              showToast(t("support.sent"));
              formApi.reset();
            },
            onError: (error) => showFieldErrors(formApi, error),
          },
        ),
      ),
  });
  const characterCount = useStore(form.store, ({ values }) =>
    countCharacters(values.text),
  );

  return (
    <>
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            multiline
            label={t("support.suggestion")}
            placeholder={t("support.placeholder")}
            hint={t("support.counter", {
              used: formatNumber(characterCount),
              limit: formatNumber(MAX_CHARACTER_COUNT),
            })}
          />
        )}
      </form.AppField>
      <FormErrorBanner error={send.error} />
      <ActionButton
        label={t("support.send")}
        icon="send"
        variant="secondary"
        isLoading={send.isPending}
        disabledReason={offlineReason}
        onPress={form.handleSubmit}
      />
      <DiscardGuard hasUnsavedInput={characterCount > 0} />
    </>
  );
}

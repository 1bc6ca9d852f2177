import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { createProblemReport, type ProblemCategory } from "@/api/generated";
import { zProblemCategory, zProblemReportForm } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { DiscardGuard } from "@/components/DiscardGuard";
import { ErrorBanner } from "@/components/ErrorBanner";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useToast } from "@/context/ToastContext";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import type { StackScreenProps } from "@/navigation/types";
import type { Photo } from "@/platform/camera/types";
import { PhotoField } from "@/screens/station/PhotoField";

/** A photo on a weak mobile connection needs longer than the default request timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

const fieldSchema = zProblemReportForm.pick({ description: true }).required();

interface Report {
  category: ProblemCategory;
  description: string;
  photo: Photo | null;
}

async function sendReport(
  stationId: string,
  { category, description, photo }: Report,
): Promise<void> {
  // The generated serialiser takes only a Blob as a file, and React Native uploads from a URI.
  const form = new FormData();
  form.append("category", category);
  if (description !== "") form.append("description", description);
  photo?.appendToForm(form, "photo");

  await createProblemReport({
    path: { id: stationId },
    body: { category },
    bodySerializer: () => form,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    throwOnError: true,
  });
}

export default function ReportProblemScreen({
  navigation,
  route,
}: StackScreenProps<"ReportProblem">) {
  const { t } = useTranslation("station");
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [category, setCategory] = useState<ProblemCategory>();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const submission = useMutation({
    mutationFn: (report: Report) => sendReport(route.params.stationId, report),
    onSuccess: () => showToast(t("report.sent")),
  });
  const form = useAppForm({
    defaultValues: { description: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: fieldSchema },
    onSubmit: ({ value }) =>
      category &&
      submission.mutate({
        category,
        photo,
        description: value.description.trim(),
      }),
  });
  const hasDescription = useStore(form.store, (state) => !state.isDefaultValue);

  // The guard must be released by a render before the screen can close.
  useEffect(() => {
    if (submission.isSuccess) navigation.goBack();
  }, [submission.isSuccess, navigation]);

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <ActionButton
            label={t("report.submit")}
            icon="send"
            isLoading={submission.isPending}
            disabledReason={
              offlineReason ??
              (category ? undefined : t("report.categoryRequired"))
            }
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <AppText variant="heading">{route.params.stationName}</AppText>
      <ChipGroup title={t("report.category")}>
        {zProblemCategory.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`report.categories.${option}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      <form.AppField name="description">
        {(field) => (
          <field.TextField
            label={t("report.description")}
            placeholder={t("report.descriptionPlaceholder")}
            multiline
          />
        )}
      </form.AppField>
      <PhotoField value={photo} onChange={setPhoto} />
      <DiscardGuard
        hasUnsavedInput={
          (hasDescription || photo !== null) && !submission.isSuccess
        }
      />
    </ScreenLayout>
  );
}

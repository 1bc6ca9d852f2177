import { useNavigation } from "@react-navigation/native";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { User } from "@/api/generated";
import { zUpdateAccountRequest } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormErrorBanner } from "@/components/form/FormErrorBanner";
import { QueryScreen } from "@/components/QueryScreen";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useToast } from "@/context/ToastContext";
import { useAccount, useUpdateAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { showFieldErrors } from "@/lib/formErrors";
import { ProfileHero } from "@/screens/account/ProfileHero";
import { SignInDetails } from "@/screens/account/SignInDetails";

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation(["account", "common"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const update = useUpdateAccount();
  const form = useAppForm({
    defaultValues: { displayName: user.displayName },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: zUpdateAccountRequest.pick({ displayName: true }).required(),
    },
    onSubmit: ({ value, formApi }) =>
      update.mutate(
        { body: value },
        {
          onSuccess: () => showToast(t("profile.saved")),
          onError: (error) => showFieldErrors(formApi, error),
        },
      ),
  });
  const isUnchanged = useStore(form.store, (state) => state.isDefaultValue);

  // The guard must be released by a render before the screen can close.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <ScreenLayout
      footer={
        !isUnchanged && (
          <ActionButton
            label={t("common:actions.save")}
            isLoading={update.isPending}
            disabledReason={offlineReason}
            onPress={form.handleSubmit}
          />
        )
      }
    >
      <ProfileHero user={user} />
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t("profile.name")}
            icon="user"
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <FormErrorBanner error={update.error} />
      <SignInDetails user={user} />
      <DiscardGuard hasUnsavedInput={!isUnchanged && !update.isSuccess} />
    </ScreenLayout>
  );
}

export default function ProfileScreen() {
  return (
    <QueryScreen query={useAccount()}>
      {(user) => <ProfileForm user={user} />}
    </QueryScreen>
  );
}

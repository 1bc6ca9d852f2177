import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { ErrorBanner } from "@/components/ErrorBanner";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { useAccount, useCancelDeletion, useSignOut } from "@/hooks/useAccount";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import type { StackScreenProps } from "@/navigation/types";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

/** Offers a driver who signs in during the grace period to keep the account. */
export default function PendingDeletionScreen({
  navigation,
  route,
}: StackScreenProps<"PendingDeletion">) {
  const { t } = useTranslation("account");
  const { formatDate } = useFormatter();
  const offlineReason = useOfflineReason();
  const { continueSignedIn } = useAuthFlow();
  const cancelDeletion = useCancelDeletion();
  const signOut = useSignOut();
  const isCancelled = useAccount().data?.deletesAt === null;

  // The driver may also have kept the account on another device.
  const closeScreen = useEffectEvent(continueSignedIn);
  useEffect(() => {
    if (isCancelled) closeScreen();
  }, [isCancelled]);

  // Android's Back would leave the driver signed in, with the deletion still due.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type === "GO_BACK") event.preventDefault();
      }),
    [navigation],
  );

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorBanner error={cancelDeletion.error} />
          <ActionButton
            label={t("deletion.keep")}
            isLoading={cancelDeletion.isPending}
            disabledReason={offlineReason}
            onPress={() => cancelDeletion.mutate({})}
          />
          <ActionButton
            label={t("deletion.continue")}
            variant="secondary"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate({})}
          />
        </>
      }
    >
      <StateMessage
        icon="trash-2"
        tone="warning"
        title={t("deletion.pendingTitle")}
        message={t("deletion.pendingMessage", {
          date: formatDate(route.params.deletesAt),
        })}
      />
    </ScreenLayout>
  );
}

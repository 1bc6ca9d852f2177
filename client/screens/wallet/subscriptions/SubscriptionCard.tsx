import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Subscription } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ErrorBanner } from "@/components/ErrorBanner";
import { HeroCard } from "@/components/HeroCard";
import { Banner } from "@/components/Banner";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useCancelSubscription, useSubscribe } from "@/hooks/useSubscriptions";
import {
  getSubscriptionPhase,
  useSubscriptionSummary,
} from "@/screens/wallet/subscriptions/useSubscriptionSummary";

/** An active subscription, which the driver can cancel, or resume until its month is over. */
export function SubscriptionCard({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation("wallet");
  const { formatCalendarDate, formatMoney } = useFormatter();
  const summarizeSubscription = useSubscriptionSummary();
  const isOnline = useIsOnline();
  const cancel = useCancelSubscription();
  const resume = useSubscribe();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, planId, planName, networkName, isRenewing } = subscription;
  const phase = getSubscriptionPhase(subscription);

  function closeDialog() {
    cancel.reset();
    setIsConfirming(false);
  }

  return (
    <View style={styles.container}>
      <HeroCard>
        <AppText variant="detail" color="onHeroMuted">
          {`${networkName} · ${t("subscriptions.monthly", { amount: formatMoney(subscription.monthlyEur) })}`}
        </AppText>
        <AppText variant="heading" color="onHero">
          {planName}
        </AppText>
        <AppText
          variant="detailStrong"
          color={phase === "renewing" ? "onHeroAccent" : "onHero"}
        >
          {summarizeSubscription(subscription)}
        </AppText>
        <ActionButton
          label={
            isRenewing
              ? t("subscriptions.cancel.action")
              : t("subscriptions.resume")
          }
          variant="onHero"
          size="compact"
          disabled={!isOnline}
          isLoading={resume.isPending}
          onPress={() =>
            isRenewing
              ? setIsConfirming(true)
              : resume.mutate({ body: { planId } })
          }
          style={styles.action}
        />
      </HeroCard>
      {phase === "overdue" && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={t("subscriptions.overdue")}
        />
      )}
      <ErrorBanner error={resume.error} />
      <ConfirmDialog
        visible={isConfirming}
        title={t("subscriptions.cancel.title", { planName })}
        message={t("subscriptions.cancel.message", {
          date: formatCalendarDate(subscription.renewsAt),
        })}
        confirmLabel={t("subscriptions.cancel.action")}
        cancelLabel={t("subscriptions.cancel.decline")}
        isLoading={cancel.isPending}
        error={cancel.error}
        onConfirm={() =>
          cancel.mutate({ path: { id } }, { onSuccess: closeDialog })
        }
        onCancel={closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  action: { alignSelf: "flex-start", marginTop: spacing.md },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SubscriptionPlan } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Footnote } from "@/components/Footnote";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAddCard, usePaymentMethods } from "@/hooks/usePaymentMethods";
import { useSubscribe } from "@/hooks/useSubscriptions";
import { formatCardName } from "@/lib/cards";

interface PlanProps {
  plan: SubscriptionPlan;
}

function PlanSavings({ plan: { savedLast3MonthsEur: savedEur } }: PlanProps) {
  const { t } = useTranslation("wallet");
  const { formatMoney } = useFormatter();

  if (savedEur === null)
    return <Footnote icon="info" text={t("subscriptions.savings.unknown")} />;

  const amount = formatMoney(Math.abs(savedEur));
  return savedEur > 0 ? (
    <Footnote
      icon="thumbs-up"
      text={t("subscriptions.savings.gain", { amount })}
    />
  ) : (
    <Footnote icon="info" text={t("subscriptions.savings.loss", { amount })} />
  );
}

export function PlanCard({ plan }: PlanProps) {
  const { t } = useTranslation("wallet");
  const { formatMoney, formatPercent } = useFormatter();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const cardsQuery = usePaymentMethods();
  const { addCard, isAddingCard } = useAddCard();
  const subscribe = useSubscribe(() =>
    showToast(t("subscriptions.subscribe.done", { planName: plan.name })),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const defaultCard = cardsQuery.data?.find((card) => card.isDefault);
  const amount = formatMoney(plan.monthlyEur);
  const openDialog = () => setIsConfirming(true);

  function closeDialog() {
    subscribe.reset();
    setIsConfirming(false);
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="subheading">{plan.name}</AppText>
          <AppText variant="detail" color="textMuted">
            {plan.networkName}
          </AppText>
        </View>
        <Badge
          label={t("subscriptions.discount", {
            percent: formatPercent(plan.discountPct, 2),
          })}
        />
      </View>
      <PlanSavings plan={plan} />
      <View style={styles.footer}>
        <AppText variant="bodyStrong">
          {t("subscriptions.monthly", { amount })}
        </AppText>
        <ActionButton
          label={t("subscriptions.subscribe.action")}
          accessibilityLabel={t("subscriptions.subscribe.label", {
            planName: plan.name,
          })}
          size="compact"
          disabled={!isOnline}
          isLoading={isAddingCard || cardsQuery.isLoading}
          onPress={() => (defaultCard ? openDialog() : addCard(openDialog))}
        />
      </View>
      {defaultCard && (
        <ConfirmDialog
          visible={isConfirming}
          variant="primary"
          title={t("subscriptions.subscribe.title", { planName: plan.name })}
          message={t("subscriptions.subscribe.message", {
            amount,
            card: formatCardName(defaultCard),
          })}
          confirmLabel={t("subscriptions.subscribe.confirm", { amount })}
          isLoading={subscribe.isPending}
          error={subscribe.error}
          onConfirm={() => subscribe.mutate({ body: { planId: plan.id } })}
          onCancel={closeDialog}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});

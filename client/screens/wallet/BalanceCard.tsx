import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorCode, getErrorMessage } from "@/api/errors";
import type { Balance } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";
import { usePayBalance } from "@/hooks/useWallet";
import { formatCardName } from "@/lib/cards";
import { CardPickerSheet } from "@/screens/wallet/cards/CardPickerSheet";

export function BalanceCard({ balance }: { balance: Balance }) {
  const { t } = useTranslation("wallet");
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatter();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const { data: cards = [] } = usePaymentMethods();
  const pay = usePayBalance();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const [isPickingCard, setIsPickingCard] = useState(false);
  const card =
    cards.find(({ id }) => id === selectedCardId) ??
    cards.find(({ isDefault }) => isDefault);
  const amount = formatMoney(balance.outstandingEur);

  function handlePay() {
    if (!card) {
      setIsPickingCard(true);
      return;
    }
    pay.mutate(
      { body: { paymentMethodId: card.id } },
      {
        onSuccess: ({ outstandingEur }) =>
          outstandingEur === 0 && showToast(t("balance.paid")),
        onError(error) {
          if (getErrorCode(error) === "payment_refused") setIsPickingCard(true);
          else showToast(getErrorMessage(error), "danger");
        },
      },
    );
  }

  function handleCardSelected(paymentMethodId: string) {
    pay.reset();
    setSelectedCardId(paymentMethodId);
    setIsPickingCard(false);
  }

  return (
    <Surface style={[styles.card, { borderColor: colors.danger }]}>
      <AppText role="heading" variant="subheading">
        {t("balance.title", { amount })}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {balance.isPaymentPending ? t("balance.pending") : t("balance.message")}
      </AppText>
      {card && (
        <ListRow
          icon="credit-card"
          tone="info"
          title={formatCardName(card)}
          accessibilityLabel={t("balance.payWith", {
            card: formatCardName(card),
          })}
          onPress={() => setIsPickingCard(true)}
        />
      )}
      <ActionButton
        label={t("balance.pay", { amount })}
        isLoading={pay.isPending || balance.isPaymentPending}
        disabledReason={offlineReason}
        onPress={handlePay}
      />
      <CardPickerSheet
        visible={isPickingCard}
        cards={cards}
        selectedId={card?.id}
        refusedId={
          getErrorCode(pay.error) === "payment_refused" ? card?.id : undefined
        }
        onSelect={handleCardSelected}
        onClose={() => setIsPickingCard(false)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

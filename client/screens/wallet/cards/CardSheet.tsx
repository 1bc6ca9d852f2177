import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PaymentMethod } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Footnote } from "@/components/Footnote";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { ModalSheet } from "@/components/ModalSheet";
import { OfflineBanner } from "@/components/OfflineBanner";
import { useAppTheme } from "@/context/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRemoveCard, useSetDefaultCard } from "@/hooks/usePaymentMethods";
import { formatCardName } from "@/lib/cards";

interface CardSheetProps {
  card: PaymentMethod;
  onClose: () => void;
}

export function CardSheet({ card, onClose }: CardSheetProps) {
  const { t } = useTranslation("wallet");
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const setDefault = useSetDefaultCard();
  const remove = useRemoveCard();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const request = { path: { id: card.id } };

  function cancelRemoval() {
    remove.reset();
    setIsConfirmingRemoval(false);
  }

  return (
    <ModalSheet
      visible
      title={t("cards.sheetTitle")}
      onClose={onClose}
      footer={
        <>
          {!card.isDefault && (
            <ActionButton
              label={t("cards.makeDefault")}
              disabled={!isOnline}
              isLoading={setDefault.isPending}
              onPress={() => setDefault.mutate(request, { onSuccess: onClose })}
            />
          )}
          <ActionButton
            label={t("cards.remove")}
            icon="trash-2"
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      }
    >
      <HeroCard style={styles.card}>
        <View style={styles.brand}>
          <AppText variant="subheading" color="onHero">
            {card.brand}
          </AppText>
          <Icon name="credit-card" size={24} color={colors.onHeroMuted} />
        </View>
        <AppText variant="heading" color="onHero">
          {`•••• •••• •••• ${card.last4}`}
        </AppText>
      </HeroCard>
      <Footnote
        icon="info"
        text={card.isDefault ? t("cards.defaultNote") : t("cards.otherNote")}
      />
      <OfflineBanner message={t("cards.offline")} />
      <ErrorBanner error={setDefault.error} />
      <ConfirmDialog
        visible={isConfirmingRemoval}
        title={t("cards.removeTitle", { card: formatCardName(card) })}
        message={t("cards.removeMessage")}
        confirmLabel={t("cards.remove")}
        isLoading={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(request)}
        onCancel={cancelRemoval}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 148, justifyContent: "space-between" },
  brand: { flexDirection: "row", justifyContent: "space-between" },
});

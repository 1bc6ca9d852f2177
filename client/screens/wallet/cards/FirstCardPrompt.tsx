import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { Footnote } from "@/components/Footnote";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useAddCard } from "@/hooks/usePaymentMethods";

/** Shown to a driver who tried to charge without a card. */
export function FirstCardPrompt() {
  const { t } = useTranslation(["wallet", "common"]);
  const offlineReason = useOfflineReason();
  const { addCard, isAddingCard } = useAddCard();

  return (
    <ScreenLayout
      title={t("common:tabs.wallet")}
      footer={
        <ActionButton
          label={t("cards.add")}
          icon="plus"
          isLoading={isAddingCard}
          disabledReason={offlineReason}
          onPress={addCard}
        />
      }
    >
      <StateMessage
        icon="credit-card"
        title={t("cards.first.title")}
        message={t("cards.first.message")}
      />
      <Footnote icon="lock" text={t("cards.first.note")} />
    </ScreenLayout>
  );
}

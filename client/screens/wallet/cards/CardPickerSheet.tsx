import { useTranslation } from "react-i18next";

import type { PaymentMethod } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { formatCardName } from "@/lib/cards";
import { AddCardRow } from "@/screens/wallet/cards/AddCardRow";

interface CardPickerSheetProps {
  visible: boolean;
  cards: PaymentMethod[];
  selectedId: string | undefined;
  /** The card that the bank has just declined. */
  refusedId: string | undefined;
  onSelect: (paymentMethodId: string) => void;
  onClose: () => void;
}

export function CardPickerSheet({
  visible,
  cards,
  selectedId,
  refusedId,
  onSelect,
  onClose,
}: CardPickerSheetProps) {
  const { t } = useTranslation("wallet");

  function getSubtitle(card: PaymentMethod): string | undefined {
    if (card.id === refusedId) return t("cards.declined");
    return card.isDefault ? t("cards.default") : undefined;
  }

  return (
    <ModalSheet
      visible={visible}
      title={t("cards.pickerTitle")}
      onClose={onClose}
    >
      {refusedId !== undefined && (
        <Banner
          icon="alert-circle"
          tone="danger"
          title={t("cards.declinedTitle")}
          message={t("cards.declinedMessage")}
        />
      )}
      <RowGroup>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            icon="credit-card"
            tone={card.id === refusedId ? "danger" : "info"}
            title={formatCardName(card)}
            subtitle={getSubtitle(card)}
            isSelected={card.id === selectedId && card.id !== refusedId}
            onPress={() => onSelect(card.id)}
          />
        ))}
        <AddCardRow onAdded={onSelect} />
      </RowGroup>
    </ModalSheet>
  );
}

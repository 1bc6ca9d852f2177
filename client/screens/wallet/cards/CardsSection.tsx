import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { QuerySection } from "@/components/QuerySection";
import { RowGroup } from "@/components/RowGroup";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";
import { formatCardName } from "@/lib/cards";
import { AddCardRow } from "@/screens/wallet/cards/AddCardRow";
import { CardSheet } from "@/screens/wallet/cards/CardSheet";

export function CardsSection() {
  const { t } = useTranslation("wallet");
  const query = usePaymentMethods();
  const [openCardId, setOpenCardId] = useState<string>();
  const openCard = query.data?.find((card) => card.id === openCardId);

  return (
    <>
      <QuerySection title={t("cards.title")} query={query}>
        {(cards) => (
          <RowGroup title={t("cards.title")}>
            {cards.map((card) => (
              <ListRow
                key={card.id}
                icon="credit-card"
                tone="info"
                title={formatCardName(card)}
                trailing={
                  card.isDefault ? (
                    <Badge label={t("cards.default")} />
                  ) : undefined
                }
                onPress={() => setOpenCardId(card.id)}
              />
            ))}
            <AddCardRow
              subtitle={cards.length === 0 ? t("cards.addHint") : undefined}
            />
          </RowGroup>
        )}
      </QuerySection>
      {openCard && (
        <CardSheet card={openCard} onClose={() => setOpenCardId(undefined)} />
      )}
    </>
  );
}

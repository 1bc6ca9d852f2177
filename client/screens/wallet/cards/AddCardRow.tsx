import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ListRow";
import { useAppTheme } from "@/context/ThemeContext";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useAddCard } from "@/hooks/usePaymentMethods";

interface AddCardRowProps {
  subtitle?: string;
  onAdded?: (paymentMethodId: string) => void;
}

export function AddCardRow({ subtitle, onAdded }: AddCardRowProps) {
  const { t } = useTranslation("wallet");
  const { colors } = useAppTheme();
  const offlineReason = useOfflineReason();
  const { addCard, isAddingCard } = useAddCard();

  return (
    <ListRow
      icon="plus"
      title={t("cards.add")}
      subtitle={offlineReason ?? subtitle}
      disabled={offlineReason !== undefined || isAddingCard}
      trailing={
        isAddingCard ? <ActivityIndicator color={colors.accent} /> : undefined
      }
      onPress={() => addCard(onAdded)}
    />
  );
}

import { useTranslation } from "react-i18next";

import type { SessionPayment } from "@/api/generated";
import { formatCardName } from "@/lib/cards";

/** Names the card of a session's payment, whose `brand` and `last4` may be unknown. */
export function usePaymentCardName({ brand, last4 }: SessionPayment): string {
  const { t } = useTranslation("wallet");
  return brand && last4 ? formatCardName({ brand, last4 }) : t("cards.unnamed");
}

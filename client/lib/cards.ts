import type { SessionPayment } from "@/api/generated";
import { i18n } from "@/lib/i18n";
import { preventWrapping } from "@/lib/preventWrapping";

export function formatCardName({
  brand,
  last4,
}: Pick<SessionPayment, "brand" | "last4">): string {
  return brand && last4
    ? `${brand} ${preventWrapping(`•••• ${last4}`)}`
    : i18n.t("cards.unnamed", { ns: "wallet" });
}

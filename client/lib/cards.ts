import type { PaymentMethod } from "@/api/generated";
import { preventWrapping } from "@/lib/preventWrapping";

export function formatCardName({
  brand,
  last4,
}: Pick<PaymentMethod, "brand" | "last4">): string {
  return `${brand} ${preventWrapping(`•••• ${last4}`)}`;
}

import { useTranslation } from "react-i18next";

import type { Subscription } from "@/api/generated";
import { useFormatter } from "@/hooks/useFormatter";

type SubscriptionPhase =
  "renewing" | "ending" | "overdue" | "cancelled" | "expired";

export function getSubscriptionPhase({
  status,
  isRenewing,
  isPaymentOverdue,
}: Subscription): SubscriptionPhase {
  if (status !== "active") return status;
  if (!isRenewing) return "ending";
  return isPaymentOverdue ? "overdue" : "renewing";
}

/** Returns a function that gives, for example, "20% off · renews 2 Feb". */
export function useSubscriptionSummary(): (
  subscription: Subscription,
) => string {
  const { t } = useTranslation("wallet");
  const { formatCalendarDate, formatPercent } = useFormatter();

  return (subscription) =>
    t(`subscriptions.summaries.${getSubscriptionPhase(subscription)}`, {
      percent: formatPercent(subscription.discountPct, 2),
      date: formatCalendarDate(subscription.renewsAt),
    });
}

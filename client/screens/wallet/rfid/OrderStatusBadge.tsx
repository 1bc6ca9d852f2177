import { useTranslation } from "react-i18next";

import type { RfidOrder } from "@/api/generated";
import { Badge } from "@/components/Badge";

export function OrderStatusBadge({ order }: { order: RfidOrder }) {
  const { t } = useTranslation("wallet");

  if (order.blockedAt === null) {
    return (
      <Badge
        label={t(`rfid.statuses.${order.status}`)}
        tone={order.status === "activated" ? "accent" : "info"}
      />
    );
  }
  if (order.status === "ordered")
    return <Badge label={t("rfid.statuses.withdrawn")} tone="neutral" />;
  return (
    <Badge label={t("rfid.statuses.blocked")} tone="danger" icon="slash" />
  );
}

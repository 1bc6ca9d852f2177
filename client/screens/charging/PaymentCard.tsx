import { useTranslation } from "react-i18next";

import type { SessionPayment } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";
import { useOpenWallet } from "@/screens/charging/useOpenWallet";
import { usePaymentCardName } from "@/screens/charging/usePaymentCardName";

/** Says what happened to the money that was reserved for a session. */
export function PaymentCard({ payment }: { payment: SessionPayment }) {
  const { t } = useTranslation("charging");
  const { formatMoney } = useFormatter();
  const openWallet = useOpenWallet();
  const cardName = usePaymentCardName(payment);
  const isOutstanding = payment.status === "outstanding";
  const isPaidInFull = payment.status === "paid" && payment.releasedEur === 0;

  return (
    <RowGroup>
      <ListRow
        icon="credit-card"
        tone={isOutstanding ? "danger" : "info"}
        title={cardName}
        subtitle={t(`payment.${isPaidInFull ? "paidInFull" : payment.status}`, {
          reserved: formatMoney(payment.preauthorisationEur),
          paid: formatMoney(payment.paidEur),
          outstanding: formatMoney(payment.outstandingEur),
        })}
        onPress={isOutstanding ? openWallet : undefined}
      />
    </RowGroup>
  );
}

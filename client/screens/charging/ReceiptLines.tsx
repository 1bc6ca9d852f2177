import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Receipt, ReceiptLine } from "@/api/generated";
import { Divider } from "@/components/Divider";
import { PriceLine } from "@/components/PriceLine";
import { Surface } from "@/components/Surface";
import { useFormatter } from "@/hooks/useFormatter";

interface ReceiptLinesProps {
  receipt: Receipt;
  planName: string | null;
}

export function ReceiptLines({ receipt, planName }: ReceiptLinesProps) {
  const { t } = useTranslation(["charging", "common"]);
  const {
    formatEnergy,
    formatMoney,
    formatNumber,
    formatPercent,
    formatUnitPrice,
  } = useFormatter();

  function getLabel(line: ReceiptLine): string {
    const quantity = line.quantity ?? 0;
    const unitPrice = formatUnitPrice(line.unitPriceEur ?? 0);
    switch (line.kind) {
      case "energy":
        return `${formatEnergy(quantity, 3)} × ${unitPrice}`;
      case "time":
        return `${t("common:units.minutes", { minutes: formatNumber(quantity, 2) })} × ${unitPrice}`;
      case "discount":
        return t("receipt.discount", {
          planName,
          percent: formatPercent(quantity, 2),
        });
      case "refund":
        return t("receipt.refund");
    }
  }

  return (
    <Surface style={styles.lines}>
      {receipt.lines.map((line) => (
        <PriceLine
          key={line.kind}
          kind={line.amountEur < 0 ? "saving" : "item"}
          label={getLabel(line)}
          amount={formatMoney(line.amountEur).replace("-", "−")}
        />
      ))}
      <Divider />
      <PriceLine
        kind="total"
        label={t("receipt.total")}
        amount={formatMoney(receipt.totalEur)}
      />
      {receipt.vatPct !== null && receipt.vatEur !== null && (
        <PriceLine
          kind="note"
          label={t("receipt.vat", {
            percent: formatPercent(receipt.vatPct, 2),
          })}
          amount={formatMoney(receipt.vatEur)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10 },
});

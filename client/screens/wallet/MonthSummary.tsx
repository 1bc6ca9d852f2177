import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MonthTotals } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { joinDetails } from "@/lib/joinDetails";

interface MonthSummaryProps {
  totals: MonthTotals;
  /** When `totals` were received, in epoch milliseconds. Cached totals may be last month's. */
  receivedAt: number;
}

export function MonthSummary({ totals, receivedAt }: MonthSummaryProps) {
  const { t } = useTranslation("wallet");
  const { formatEnergy, formatMoney, formatMonth } = useFormatter();

  return (
    <HeroCard>
      <AppText variant="detail" color="onHeroMuted">
        {t("month.title", { month: formatMonth(receivedAt) })}
      </AppText>
      <AppText variant="amount" color="onHero">
        {formatMoney(totals.costEur)}
      </AppText>
      <View style={styles.figures}>
        <AppText variant="detail" color="onHeroMuted">
          {joinDetails([
            formatEnergy(totals.kwh, 0),
            t("month.charges", { count: totals.sessionCount }),
          ])}
        </AppText>
        {totals.savedEur > 0 && (
          <AppText variant="detailStrong" color="onHeroAccent">
            {t("month.saved", { amount: formatMoney(totals.savedEur) })}
          </AppText>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
});

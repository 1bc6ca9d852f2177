import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChargeQuote } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { HeroCard } from "@/components/HeroCard";
import { PriceLine } from "@/components/PriceLine";
import { SectionHeading } from "@/components/SectionHeading";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useOwnPriceParts } from "@/screens/charging/useOwnPriceParts";

export function QuoteSummary({
  quote: { location, price },
}: {
  quote: ChargeQuote;
}) {
  const { t } = useTranslation(["charging", "common", "station"]);
  const { formatPercent, formatPower, formatUnitPrice } = useFormatter();
  const { hasLargeText } = useScreenSize();
  const ownPriceParts = useOwnPriceParts(price);
  const { stationName, pointLabel, connectorType, powerKw } = location;
  const connectorName = t(
    `station:connectorTypes.${connectorType ?? "unknown"}`,
  );
  const formatPerKwh = (value: number) =>
    t("common:units.perKwh", { price: formatUnitPrice(value) });
  const formatPerMinute = (value: number) =>
    t("common:units.perMinute", { price: formatUnitPrice(value) });

  return (
    <>
      <HeroCard>
        <AppText variant="detail" color="onHeroMuted">
          {pointLabel === null
            ? stationName
            : t("start.point", { stationName, pointLabel })}
        </AppText>
        <AppText variant={hasLargeText ? "subheading" : "title"} color="onHero">
          {powerKw === null
            ? connectorName
            : `${connectorName} · ${formatPower(powerKw)}`}
        </AppText>
        <AppText
          variant={hasLargeText ? "caption" : "detail"}
          color="onHeroMuted"
        >
          {t("start.instruction")}
        </AppText>
      </HeroCard>
      <View>
        <SectionHeading title={t("start.priceTitle")} />
        <Surface style={styles.prices}>
          <PriceLine
            label={t("energy")}
            amount={formatPerKwh(price.pricePerKwh)}
          />
          <PriceLine
            label={t("start.time")}
            amount={formatPerMinute(price.pricePerMin)}
          />
          {price.discountPct > 0 && (
            <PriceLine
              kind="saving"
              label={t("start.discount", { planName: price.planName })}
              amount={`−${formatPercent(price.discountPct, 2)}`}
            />
          )}
          <Divider />
          <PriceLine
            kind="total"
            label={t("start.youPay")}
            amount={ownPriceParts.join("\n+ ")}
          />
        </Surface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prices: { gap: spacing.sm },
});

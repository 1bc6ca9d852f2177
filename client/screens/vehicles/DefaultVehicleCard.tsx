import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Vehicle } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { joinDetails } from "@/lib/joinDetails";
import { preventWrapping } from "@/lib/preventWrapping";

import { useDescribeVehicle } from "./useDescribeVehicle";

interface DefaultVehicleCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

export function DefaultVehicleCard({
  vehicle,
  onPress,
}: DefaultVehicleCardProps) {
  const { t } = useTranslation(["vehicles", "station"]);
  const { colors } = useAppTheme();
  const { formatDistance, formatPower } = useFormatter();
  const describeVehicle = useDescribeVehicle();
  const { batteryKwh, consumptionKwhPer100km, maxDcPowerKw } = vehicle;
  const rangeKm = (batteryKwh / consumptionKwhPer100km) * 100;
  const connectorNames = vehicle.connectorTypes.map((type) =>
    preventWrapping(t(`station:connectorTypes.${type}`)),
  );

  return (
    <PressableScale onPress={() => onPress()}>
      <HeroCard>
        <View style={styles.header}>
          <AppText variant="detailStrong" color="onHeroAccent">
            {t("list.default")}
          </AppText>
          <Icon name="chevron-right" color={colors.onHeroMuted} />
        </View>
        <AppText variant="heading" color="onHero">
          {vehicle.model}
        </AppText>
        <AppText variant="detail" color="onHeroMuted" style={styles.block}>
          {t("list.range")}
        </AppText>
        <AppText variant="amount" color="onHero">
          {formatDistance(rangeKm)}
        </AppText>
        <AppText color="onHero" style={styles.block}>
          {describeVehicle(vehicle)}
        </AppText>
        <AppText color="onHeroMuted">
          {joinDetails([
            connectorNames.join(", "),
            maxDcPowerKw !== null && preventWrapping(formatPower(maxDcPowerKw)),
          ])}
        </AppText>
      </HeroCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  block: { marginTop: spacing.md },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StationDetail } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { spacing } from "@/constants/theme";
import { useFavourite } from "@/hooks/useFavourites";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { joinDetails } from "@/lib/joinDetails";
import { describeOpening } from "@/screens/station/describeOpening";

interface StationHeaderProps {
  station: StationDetail;
  isOutdated: boolean;
}

export function StationHeader({ station, isOutdated }: StationHeaderProps) {
  const { t } = useTranslation("station");
  const { formatPercent } = useFormatter();
  const { isFavourite, toggleFavourite } = useFavourite(station.id);
  const { opening, roadNumber, discount } = station;
  const openingText = describeOpening(opening, useNow(60_000), t);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {station.name}
        </AppText>
        <IconButton
          icon="heart"
          label={t(isFavourite ? "remove" : "add", { ns: "favourites" })}
          isActive={isFavourite}
          onPress={toggleFavourite}
        />
      </View>
      <AppText
        variant="detail"
        color="textMuted"
        selectable
        style={styles.address}
      >
        {joinDetails([station.operator, station.address])}
      </AppText>
      <View style={styles.badges}>
        <AvailabilityBadge
          station={station}
          variant="long"
          isOutdated={isOutdated}
        />
        {openingText !== undefined && (
          <Badge
            label={openingText}
            tone={opening.state === "open" ? "info" : "danger"}
          />
        )}
        {station.onHighway && (
          <Badge
            label={roadNumber ? t("onRoad", { roadNumber }) : t("onHighway")}
            tone="info"
          />
        )}
        {discount && (
          <Badge
            icon="tag"
            label={t("discount", {
              planName: discount.planName,
              percent: formatPercent(discount.discountPct, 1),
            })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  title: { flex: 1, alignSelf: "center" },
  address: { marginTop: -spacing.sm },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type {
  StationDetail,
  StopKind,
  StopSuggestion,
  Venue,
  VenueCategory,
} from "@/api/generated";
import {
  getStopSuggestionsOptions,
  getVenueOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useNavigatorChoice } from "@/hooks/useNavigatorChoice";
import { useNow } from "@/hooks/useNow";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { joinDetails } from "@/lib/joinDetails";
import { createWalkingUrl } from "@/lib/walkingDirections";
import { describeOpening } from "@/screens/station/describeOpening";

/** The length of a stop at a station whose power, and therefore charge time, is unknown. */
const DEFAULT_STOP_MINUTES = 30;

const ICON_BY_KIND: Record<StopKind | VenueCategory, IconName> = {
  food: "coffee",
  restaurant: "coffee",
  coffee: "coffee",
  toilets: "users",
  shop: "shopping-bag",
  playground: "smile",
  park: "compass",
  hotel: "moon",
  other: "home",
};

function Rating({ rating }: { rating: number }) {
  const { t } = useTranslation("station");
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();

  return (
    <View
      accessible
      role="img"
      aria-label={t("stop.rating", { rating: formatNumber(rating, 1) })}
      style={styles.rating}
    >
      <Icon name="star" size={14} color={colors.warning} />
      <AppText variant="detailStrong">{`${formatNumber(rating, 1)}/5`}</AppText>
    </View>
  );
}

/** The host venue, and the open places whose walk fits in the charge time. Empty if there are none. */
export function StopSuggestions({ station }: { station: StationDetail }) {
  const { t } = useTranslation("station");
  const { formatDuration } = useFormatter();
  const openUrl = useOpenUrl();
  const { chosenId } = useNavigatorChoice();
  const now = useNow(60_000);
  const { id, venueId, expectedCharge } = station;
  const chargeMinutes = expectedCharge?.minutes ?? DEFAULT_STOP_MINUTES;
  const venueQuery = useQuery({
    ...getVenueOptions({ path: { id: venueId ?? "" } }),
    enabled: venueId !== null,
  });
  const suggestionQuery = useQuery({
    ...getStopSuggestionsOptions({ path: { id }, query: { chargeMinutes } }),
    // The places are open at the time of the request, which says nothing about a later launch.
    meta: { persist: false },
    gcTime: 60_000,
  });

  const title = expectedCharge
    ? t("stop.titleWithDuration", { duration: formatDuration(chargeMinutes) })
    : t("stop.title");
  const venue = venueQuery.data;
  const suggestions =
    suggestionQuery.data?.filter(({ isHost }) => !isHost) ?? [];
  const failedQueries = [venueQuery, suggestionQuery].filter(
    (query) => query.isLoadingError,
  );

  function getWalkProps(place: Venue | StopSuggestion) {
    return {
      trailing:
        place.rating === null ? undefined : <Rating rating={place.rating} />,
      accessibilityHint: t("stop.walkHint"),
      onPress: () => openUrl(createWalkingUrl(station, place, chosenId)),
    };
  }

  if (venueQuery.isLoading || suggestionQuery.isLoading)
    return <SkeletonRows title={title} rowCount={2} />;
  if (!venue && suggestions.length === 0 && failedQueries.length === 0)
    return null;

  return (
    <RowGroup title={title}>
      {venue && (
        <ListRow
          icon={ICON_BY_KIND[venue.category]}
          tone="info"
          title={venue.name}
          subtitle={joinDetails([
            t("stop.host"),
            t(`stop.venueCategories.${venue.category}`),
            describeOpening(venue.openingStatus, now, t),
          ])}
          {...getWalkProps(venue)}
        />
      )}
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.id}
          icon={ICON_BY_KIND[suggestion.kind]}
          tone="info"
          title={suggestion.name ?? t(`stop.kinds.${suggestion.kind}`)}
          subtitle={joinDetails([
            suggestion.name !== null && t(`stop.kinds.${suggestion.kind}`),
            t("stop.walk", {
              duration: formatDuration(Math.max(suggestion.walkMinutes, 1)),
            }),
          ])}
          {...getWalkProps(suggestion)}
        />
      ))}
      {failedQueries.length > 0 && (
        <ListRow
          icon="refresh-cw"
          tone="neutral"
          title={t("stop.failed")}
          subtitle={t("stop.retry")}
          trailing={null}
          onPress={() => failedQueries.forEach((query) => void query.refetch())}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

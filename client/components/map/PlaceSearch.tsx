import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, TextInput, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Place } from "@/api/generated";
import { searchPlacesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { StateMessage } from "@/components/StateMessage";
import { contentColumn, fontFamilies, radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useRecentPlaces } from "@/hooks/useRecentPlaces";
import { useScreenSize } from "@/hooks/useScreenSize";
import { type Coordinates, getDistanceKm } from "@/lib/geography";

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

const ICON_BY_KIND: Record<Place["kind"], IconName> = {
  city: "map",
  street: "corner-up-right",
  address: "map-pin",
  postcode: "hash",
  station: "zap",
};

interface PlaceSearchProps {
  visible: boolean;
  /** The input's label, and its placeholder unless the screen is narrow. */
  label: string;
  /** The device's position. Results show their distance from it, and nearer ones rank higher. */
  position: Coordinates | undefined;
  /** Shown above the recent places while the input is empty. */
  shortcuts?: ReactNode;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

function SearchPage({
  label,
  position,
  shortcuts,
  onSelect,
  onClose,
}: PlaceSearchProps) {
  const { t, i18n } = useTranslation(["map", "common"]);
  const { colors, scheme } = useAppTheme();
  const { formatDistance } = useFormatter();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useScreenSize();
  const recent = useRecentPlaces();
  const [text, setText] = useState("");
  // Fixed while the page is open, so that a moving device does not reorder the results.
  const [origin] = useState(position);
  const query = text.trim();
  const isSearching = query.length >= MIN_QUERY_LENGTH;
  const results = useQuery({
    ...searchPlacesOptions({
      query: { query, lat: origin?.lat, lon: origin?.lon },
      // Puts the language of the descriptions into the query key.
      headers: { "Accept-Language": i18n.language },
    }),
    enabled: isSearching,
    placeholderData: (places) =>
      isSearching ? keepPreviousData(places) : undefined,
    gcTime: 60_000,
    meta: { persist: false },
  });

  function selectPlace(place: Place) {
    recent.addPlace(place);
    onSelect(place);
    onClose();
  }

  function handleSubmit() {
    const bestPlace = results.isPlaceholderData ? undefined : results.data?.[0];
    if (bestPlace) selectPlace(bestPlace);
  }

  function renderPlaces(places: Place[], title?: string) {
    return (
      <RowGroup title={title}>
        {places.map((place) => (
          <ListRow
            key={`${place.name},${place.lat},${place.lon}`}
            icon={ICON_BY_KIND[place.kind]}
            tone={place.kind === "station" ? "accent" : "info"}
            title={place.name}
            subtitle={place.description || undefined}
            trailing={
              origin && (
                <AppText variant="detail" color="textMuted">
                  {formatDistance(getDistanceKm(origin, place))}
                </AppText>
              )
            }
            onPress={() => selectPlace(place)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <View
      style={[
        styles.page,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={[styles.column, styles.header]}>
        <IconButton
          icon="chevron-left"
          label={t("common:actions.back")}
          onPress={onClose}
        />
        <View
          style={[
            styles.box,
            { backgroundColor: colors.surface, borderColor: colors.accent },
          ]}
        >
          <Icon name="search" color={colors.accent} />
          <TextInput
            aria-label={label}
            autoCorrect={false}
            autoFocus
            enterKeyHint="search"
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={1.5}
            maxLength={MAX_QUERY_LENGTH}
            placeholder={isNarrow ? t("search.shortPlaceholder") : label}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            value={text}
            onChangeText={setText}
            onSubmitEditing={handleSubmit}
            style={[styles.input, { color: colors.text }]}
          />
          {text !== "" && (
            <IconButton
              icon="x"
              variant="plain"
              label={t("search.clear")}
              onPress={() => setText("")}
            />
          )}
        </View>
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {isSearching ? (
          <QueryContent
            query={{
              ...results,
              data: results.isPaused ? undefined : results.data,
            }}
          >
            {(places) =>
              places.length > 0 ? (
                renderPlaces(places)
              ) : (
                <StateMessage
                  icon="search"
                  tone="neutral"
                  title={t("search.emptyTitle")}
                  message={t("search.emptyMessage")}
                />
              )
            }
          </QueryContent>
        ) : (
          <>
            {shortcuts}
            {recent.places.length > 0 ? (
              renderPlaces(recent.places, t("search.recent"))
            ) : (
              <StateMessage
                icon="map-pin"
                tone="info"
                title={t("search.introTitle")}
                message={t("search.introMessage")}
              />
            )}
          </>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

/** A full-screen search for cities, streets, addresses, postcodes and stations. */
export function PlaceSearch(props: PlaceSearchProps) {
  if (!props.visible) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <SearchPage {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: 48,
    padding: 0,
    marginRight: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { PressableScale } from "@/components/PressableScale";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

interface MapSearchBarProps {
  /** The name of the place that the map was last moved to. */
  placeName: string | undefined;
  activeFilterCount: number;
  onSearchPress: () => void;
  onClearPress: () => void;
  onFiltersPress: () => void;
}

export function MapSearchBar({
  placeName,
  activeFilterCount,
  onSearchPress,
  onClearPress,
  onFiltersPress,
}: MapSearchBarProps) {
  const { t } = useTranslation("map");
  const { colors } = useAppTheme();
  const { isNarrow } = useScreenSize();
  const hasFilters = activeFilterCount > 0;

  return (
    <View pointerEvents="box-none" style={styles.row}>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <PressableScale
          aria-label={t("search.placeholder")}
          onPress={onSearchPress}
          style={styles.button}
        >
          <Icon name="search" color={colors.accent} />
          <AppText
            color={placeName ? "text" : "textMuted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {placeName ??
              t(isNarrow ? "search.shortPlaceholder" : "search.placeholder")}
          </AppText>
        </PressableScale>
        {placeName !== undefined && (
          <IconButton
            icon="x"
            variant="plain"
            label={t("search.clear")}
            onPress={onClearPress}
          />
        )}
      </View>
      <View>
        <IconButton
          icon="sliders"
          label={
            hasFilters
              ? t("filters.activeCount", { count: activeFilterCount })
              : t("filters.title")
          }
          onPress={onFiltersPress}
        />
        {hasFilters && (
          <View
            aria-hidden
            pointerEvents="none"
            style={[styles.count, { backgroundColor: colors.accent }]}
          >
            <AppText
              variant="captionStrong"
              color="onAccent"
              allowFontScaling={false}
            >
              {activeFilterCount}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  button: {
    flex: 1,
    height: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
  count: {
    position: "absolute",
    top: -2,
    right: -2,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});

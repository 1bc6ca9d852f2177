import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import type { TabParamList } from "@/navigation/types";
import { SessionBar } from "@/screens/charging/SessionBar";

const TABS = [
  { name: "Trip", icon: "navigation", labelKey: "tabs.trip" },
  { name: "Favourites", icon: "heart", labelKey: "tabs.favourites" },
  { name: "Map", icon: "map", labelKey: "tabs.map" },
  { name: "Wallet", icon: "credit-card", labelKey: "tabs.wallet" },
  { name: "Account", icon: "user", labelKey: "tabs.account" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedRoute = state.routes[state.index];
  const selectedName = selectedRoute?.name;
  const params: TabParamList["Map"] = selectedRoute?.params;

  // The station sheet takes the bar's place.
  if (params?.stationId) return null;

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <SessionBar />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, labelKey }) => {
          const color = name === selectedName ? "accent" : "textMuted";
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={name === selectedName}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              haptic="light"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={colors[color]} />
              <AppText
                variant="captionStrong"
                color={color}
                allowFontScaling={false}
              >
                {t(labelKey)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    flexDirection: "row",
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
});

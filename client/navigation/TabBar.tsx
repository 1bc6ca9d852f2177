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
import { contentColumn, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import type { TabParamList } from "@/navigation/types";
import { SessionBar } from "@/screens/charging/SessionBar";

import { BarBackground } from "./BarBackground";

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
          borderColor: colors.border,
        },
      ]}
    >
      <BarBackground />
      <SessionBar />
      <View
        role="tablist"
        style={[styles.tabs, { marginBottom: insets.bottom }]}
      >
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
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
  },
  tabs: {
    ...contentColumn,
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

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface BarInsets {
  /** The height of the header with the status bar, or 0 on a screen without a header. */
  top: number;
  /** The height of the tab bar, or else of the home indicator. */
  bottom: number;
  hasTabBar: boolean;
}

/** Returns the edges of the screen that bars cover. Content scrolls under them. */
export function useBarInsets(): BarInsets {
  const headerHeight = use(HeaderHeightContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();

  return {
    top: headerHeight ?? 0,
    bottom: tabBarHeight ?? insets.bottom,
    hasTabBar: tabBarHeight !== undefined,
  };
}

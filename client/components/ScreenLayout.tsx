import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";

interface ScreenLayoutProps {
  /** The large title of a tab screen. Stack screens get theirs from the navigator's header. */
  title?: string;
  /** Shown beside `title`. */
  titleAction?: ReactNode;
  /** The primary action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenLayout({
  title,
  titleAction,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenLayoutProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  const content = (
    <>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.fill}>
            {title}
          </AppText>
          {titleAction}
        </View>
      )}
      {children}
    </>
  );

  return (
    <View
      style={[styles.fill, title !== undefined && { paddingTop: insets.top }]}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                // While offline, a refetch is paused and its promise stays pending.
                refreshing={isRefreshing && isOnline}
                tintColor={colors.textMuted}
                onRefresh={handleRefresh}
              />
            )
          }
        >
          {content}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.content, styles.fill]}>
          {content}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{
            opened: tabBarHeight ?? Math.max(insets.bottom - spacing.md, 0),
          }}
        >
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={[
              styles.column,
              styles.footer,
              {
                backgroundColor: colors.background,
                paddingBottom: Math.max(bottomInset, spacing.md),
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  titleRow: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});

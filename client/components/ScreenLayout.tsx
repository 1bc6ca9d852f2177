import { type ReactNode, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { contentColumn, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useBarInsets } from "@/hooks/useBarInsets";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useScreenSize } from "@/hooks/useScreenSize";

import { FooterFade } from "./FooterFade";

interface ScreenLayoutProps {
  /** The large title of a tab screen. Stack screens get theirs from the navigator's header. */
  title?: string;
  /** Shown beside `title`. */
  titleAction?: ReactNode;
  /** The primary action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Stands above the footer, or at the end of the content on a short screen. */
  secondaryAction?: ReactNode;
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
  secondaryAction,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenLayoutProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { isShort } = useScreenSize();
  const bars = useBarInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const footerBottomPadding = bars.hasTabBar
    ? bars.bottom + spacing.md
    : Math.max(bars.bottom, spacing.md);
  const paddingTop = bars.top + spacing.sm;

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
      {isShort && secondaryAction}
    </>
  );

  return (
    <View style={[styles.fill, bars.top === 0 && { paddingTop: insets.top }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={
            Math.max(footerHeight - footerBottomPadding, 0) + spacing.xxl
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            {
              paddingTop,
              paddingBottom: spacing.lg + (footer ? 0 : bars.bottom),
            },
          ]}
          automaticallyAdjustsScrollIndicatorInsets={false}
          scrollIndicatorInsets={{
            top: bars.top,
            bottom: footer ? 0 : bars.bottom,
          }}
          refreshControl={
            onRefresh && (
              <RefreshControl
                // While offline, a refetch is paused and its promise stays pending.
                refreshing={isRefreshing && isOnline}
                progressViewOffset={bars.top}
                tintColor={colors.textMuted}
                onRefresh={handleRefresh}
              />
            )
          }
        >
          {content}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.column, styles.content, styles.fill, { paddingTop }]}
        >
          {content}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerBottomPadding - spacing.md }}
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
                paddingBottom: footerBottomPadding,
              },
            ]}
          >
            <FooterFade />
            {!isShort && secondaryAction}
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
    ...contentColumn,
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md },
  titleRow: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});

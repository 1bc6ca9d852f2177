import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { SheetHandle } from "@/components/SheetHandle";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useSheetAppearance } from "@/hooks/useSheetAppearance";

import { FooterFade } from "./FooterFade";

const DISMISS_DISTANCE = 80;

interface ModalSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: Omit<ModalSheetProps, "visible">) {
  const { t } = useTranslation();
  const { backgroundStyle } = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        backgroundStyle,
        {
          marginTop: insets.top + spacing.lg,
          paddingBottom: footer ? bottomPadding : 0,
        },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <SheetHandle />
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="x"
              variant="plain"
              label={t("actions.close")}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.md : bottomPadding },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={styles.footer}>
          <FooterFade />
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
}

/** A sheet as tall as its content. It has its own window, so it also covers modal screens. */
export function ModalSheet({ visible, ...panelProps }: ModalSheetProps) {
  const { colors } = useAppTheme();

  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={panelProps.onClose}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: { flexShrink: 1, width: "100%", maxWidth: sizes.maxContentWidth },

  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});

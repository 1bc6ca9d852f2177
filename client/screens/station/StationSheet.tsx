import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { contentColumn, spacing } from "@/constants/theme";
import { useSheetAppearance } from "@/hooks/useSheetAppearance";
import { StationContent } from "@/screens/station/StationContent";

/** The height that stays uncovered between the status bar and the fully open sheet. */
export const STATION_SHEET_TOP_GAP = 72;

const SNAP_POINTS = ["45%", "100%"];

interface StationSheetProps {
  stationId: string;
  /** The point that the driver scanned, which is listed first. */
  chargePointId?: string;
  onClose: () => void;
}

export function StationSheet({
  stationId,
  chargePointId,
  onClose,
}: StationSheetProps) {
  const { t } = useTranslation("station");
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <IconButton
        icon="x"
        label={t("close")}
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      <BottomSheet
        {...appearance}
        enableDynamicSizing={false}
        index={1}
        snapPoints={SNAP_POINTS}
        enablePanDownToClose
        topInset={insets.top + STATION_SHEET_TOP_GAP}
        onClose={onClose}
      >
        <BottomSheetScrollView
          key={stationId}
          testID="station-sheet"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <StationContent
            stationId={stationId}
            chargePointId={chargePointId}
            onClose={onClose}
          />
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", right: spacing.lg },
  content: {
    flexGrow: 1,
    ...contentColumn,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});

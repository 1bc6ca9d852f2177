import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { radii, spacing, speedSignColors } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { type GuidanceState, isAtDestination } from "@/lib/guidance/state";
import { getSpeedLimitKmh } from "@/lib/guidance/track";

const SIGN_SIZE = 56;

interface MapControlsProps {
  state: GuidanceState;
  isFollowing: boolean;
  onRecentre: () => void;
}

function SpeedLimitSign({ limitKmh }: { limitKmh: number }) {
  const { t } = useTranslation("navigator");

  return (
    <View
      accessible
      role="img"
      aria-label={t("speedLimit", { limit: limitKmh })}
      style={styles.sign}
    >
      <AppText
        variant="subheading"
        allowFontScaling={false}
        style={styles.signText}
      >
        {limitKmh}
      </AppText>
    </View>
  );
}

export function MapControls({
  state,
  isFollowing,
  onRecentre,
}: MapControlsProps) {
  const { t } = useTranslation("navigator");
  const { guidance } = useRuntime();
  const { track, progress, isMuted } = state;
  const limitKmh =
    track && progress.status === "onRoute"
      ? getSpeedLimitKmh(track, progress.offsetM)
      : null;

  return (
    <View pointerEvents="box-none" style={styles.row}>
      <View style={styles.slot}>
        {limitKmh !== null && <SpeedLimitSign limitKmh={limitKmh} />}
      </View>
      {!isFollowing && (
        <ActionButton
          label={t("recentre")}
          icon="navigation-2"
          variant="secondary"
          size="compact"
          onPress={onRecentre}
        />
      )}
      <View style={[styles.slot, styles.trailingSlot]}>
        {track && !isAtDestination(state) && (
          <IconButton
            icon={isMuted ? "volume-x" : "volume-2"}
            label={t(isMuted ? "unmute" : "mute")}
            onPress={() => guidance.setMuted(!isMuted)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  slot: { width: SIGN_SIZE },
  trailingSlot: { alignItems: "flex-end" },
  sign: {
    height: SIGN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 5,
    borderRadius: radii.full,
    borderColor: speedSignColors.ring,
    backgroundColor: speedSignColors.face,
  },
  signText: { color: speedSignColors.text },
});

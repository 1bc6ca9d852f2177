import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { findChargePoint } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { TextInputBox } from "@/components/TextInputBox";
import { radii, spacing } from "@/constants/theme";
import { usePlatform } from "@/context/RuntimeContext";
import { useAppTheme } from "@/context/ThemeContext";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { usePermission } from "@/hooks/usePermission";
import { playHaptic } from "@/lib/haptics";
import { reportError } from "@/lib/reportError";
import type { StackScreenProps } from "@/navigation/types";

const MAX_TYPED_ID_LENGTH = 64;
/** The camera reports a code on every frame. The same text is looked up again only after this. */
const RESCAN_DELAY_MS = 4_000;

function Viewfinder({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation(["map", "common"]);
  const { colors } = useAppTheme();
  const { camera } = usePlatform();
  const openSettings = useOpenSettings();
  const permission = usePermission("camera");
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const requestPermission = useEffectEvent(() =>
    permission.request().catch(reportError),
  );
  useEffect(() => void requestPermission(), []);

  if (permission.state === "denied") {
    return (
      <StateMessage
        icon="camera-off"
        tone="neutral"
        title={t("scan.cameraOffTitle")}
        message={t("scan.cameraOffMessage")}
        actionLabel={t("common:actions.openSettings")}
        actionVariant="secondary"
        onAction={openSettings}
      />
    );
  }

  return (
    <>
      <View
        style={[styles.viewfinder, { backgroundColor: colors.surfaceRaised }]}
      >
        {permission.state === "granted" && isFocused && (
          <camera.QrScanner onScan={onScan} isTorchOn={isTorchOn} />
        )}
        <View style={[styles.target, { borderColor: colors.onHeroAccent }]} />
        {permission.state === "granted" && (
          <IconButton
            icon="sun"
            label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={styles.torch}
          />
        )}
      </View>
      <AppText color="textMuted" align="center">
        {t("scan.hint")}
      </AppText>
    </>
  );
}

export default function ScanCodeScreen({
  navigation,
}: StackScreenProps<"ScanCode">) {
  const { t } = useTranslation(["map", "common"]);
  const offlineReason = useOfflineReason();
  const [typedId, setTypedId] = useState("");
  const [isTypedIdMissing, setIsTypedIdMissing] = useState(false);
  const lastScan = useRef({ text: "", scannedAt: 0 });
  const lookup = useMutation({
    mutationFn: async (code: string) =>
      (await findChargePoint({ query: { code }, throwOnError: true })).data,
  });

  function findPoint(code: string) {
    setIsTypedIdMissing(code === "");
    if (code === "") return;
    lookup.mutate(code, {
      onSuccess: (match) => {
        playHaptic("success");
        navigation.popTo("Tabs", { screen: "Map", params: match });
      },
    });
  }

  function handleScan(text: string) {
    const isRepeat =
      text === lastScan.current.text &&
      Date.now() - lastScan.current.scannedAt < RESCAN_DELAY_MS;
    if (isRepeat || lookup.isPending) return;
    lastScan.current = { text, scannedAt: Date.now() };
    findPoint(text);
  }

  const errorMessage = useErrorMessage(lookup.error);
  const lookupError = lookup.error ? errorMessage : undefined;

  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t("scan.submit")}
          icon="search"
          isLoading={lookup.isPending}
          disabledReason={offlineReason}
          onPress={() => findPoint(typedId.trim())}
        />
      }
    >
      <Viewfinder onScan={handleScan} />
      <TextInputBox
        label={t("scan.label")}
        icon="hash"
        placeholder={t("scan.placeholder")}
        hint={t("scan.fieldHint")}
        error={isTypedIdMissing ? t("common:validation.required") : lookupError}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_TYPED_ID_LENGTH}
        value={typedId}
        onChangeText={setTypedId}
        onSubmitEditing={() => findPoint(typedId.trim())}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
  torch: { position: "absolute", top: spacing.sm, right: spacing.sm },
  target: {
    width: "56%",
    maxWidth: 240,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
  },
});

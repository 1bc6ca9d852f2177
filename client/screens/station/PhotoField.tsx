import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { SectionHeading } from "@/components/SectionHeading";
import { radii, spacing } from "@/constants/theme";
import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { usePermission } from "@/hooks/usePermission";
import type { Photo } from "@/platform/camera/types";

interface PhotoFieldProps {
  value: Photo | null;
  onChange: (value: Photo | null) => void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps) {
  const { t } = useTranslation(["station", "map"]);
  const { camera } = usePlatform();
  const openSettings = useOpenSettings();
  const permission = usePermission("camera");
  const showToast = useToast();

  async function takePhoto(): Promise<Photo | null> {
    return (await permission.request()) === "granted"
      ? camera.takePhoto()
      : null;
  }

  function attachPhoto(getPhoto: () => Promise<Photo | null>) {
    getPhoto().then(onChange, () =>
      showToast(t("report.photoFailed"), "danger"),
    );
  }

  return (
    <View>
      <SectionHeading title={t("report.photo")} />
      <View style={styles.content}>
        {value ? (
          <View>
            <Image
              source={{ uri: value.uri }}
              accessibilityLabel={t("report.attachedPhoto")}
              style={styles.photo}
            />
            <IconButton
              icon="trash-2"
              label={t("report.removePhoto")}
              onPress={() => onChange(null)}
              style={styles.remove}
            />
          </View>
        ) : (
          <View style={styles.buttons}>
            <ActionButton
              label={t("report.takePhoto")}
              icon="camera"
              variant="secondary"
              size="compact"
              disabled={permission.state === "denied"}
              onPress={() => attachPhoto(takePhoto)}
              style={styles.button}
            />
            <ActionButton
              label={t("report.pickPhoto")}
              icon="image"
              variant="secondary"
              size="compact"
              onPress={() => attachPhoto(camera.pickPhoto)}
              style={styles.button}
            />
          </View>
        )}
        {!value && permission.state === "denied" && (
          <Banner
            icon="camera-off"
            tone="neutral"
            message={t("report.cameraOff")}
            actionLabel={t("map:banners.settings")}
            onAction={openSettings}
          />
        )}
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {t("report.photoHint")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
  photo: { height: 180, borderRadius: radii.card },
  remove: { position: "absolute", top: spacing.sm, right: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});

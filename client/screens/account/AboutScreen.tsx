import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/BrandMark";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { DATA_CREDITS } from "@/constants/dataCredits";
import { spacing } from "@/constants/theme";
import { useAppConfig } from "@/hooks/useAppConfig";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export default function AboutScreen() {
  const { t } = useTranslation(["account", "common"]);
  const openUrl = useOpenUrl();
  const { privacyUrl, termsUrl } = useAppConfig().data ?? {};
  const version = Constants.expoConfig?.version;

  return (
    <ScreenLayout>
      <View style={styles.brand}>
        <BrandMark size={72} />
        <AppText variant="heading">{t("common:appName")}</AppText>
        {version !== undefined && (
          <AppText variant="detail" color="textMuted">
            {t("about.version", { version })}
          </AppText>
        )}
      </View>
      {Boolean(privacyUrl ?? termsUrl) && (
        <RowGroup>
          {privacyUrl && (
            <ListRow
              icon="shield"
              tone="info"
              title={t("about.privacy")}
              onPress={() => openUrl(privacyUrl)}
            />
          )}
          {termsUrl && (
            <ListRow
              icon="file-text"
              tone="info"
              title={t("about.terms")}
              onPress={() => openUrl(termsUrl)}
            />
          )}
        </RowGroup>
      )}
      <RowGroup title={t("about.credits")}>
        {DATA_CREDITS.map(({ subject, name, licence }) => (
          <View key={name} accessible style={styles.credit}>
            <AppText variant="detailStrong">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {`${t(`about.subjects.${subject}`)} · ${licence}`}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.md },
  credit: { gap: 2, paddingVertical: spacing.md },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TextLink } from "@/components/TextLink";
import { spacing } from "@/constants/theme";
import { useAppConfig } from "@/hooks/useAppConfig";
import { useOpenUrl } from "@/hooks/useOpenUrl";

/** Links to the terms and the privacy policy that the server has configured. */
export function LegalLinks() {
  const { t } = useTranslation("account");
  const openUrl = useOpenUrl();
  const { privacyUrl, termsUrl } = useAppConfig().data ?? {};

  return (
    <View style={styles.links}>
      {termsUrl && (
        <TextLink label={t("about.terms")} onPress={() => openUrl(termsUrl)} />
      )}
      {privacyUrl && (
        <TextLink
          label={t("about.privacy")}
          onPress={() => openUrl(privacyUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xl,
  },
});

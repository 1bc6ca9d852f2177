import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";

import { Skeleton } from "./Skeleton";
import { Surface } from "./Surface";

const CARD_COUNT = 2;

/** Stands in for cards that each have a title, a description and a button. */
export function SkeletonCards() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.stack}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Surface key={index} style={styles.stack}>
          <Skeleton width="45%" height={20} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="60%" height={12} />
          <Skeleton height={sizes.touchTarget} radius={radii.full} />
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});

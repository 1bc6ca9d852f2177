import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/RowGroup";
import { Skeleton } from "@/components/Skeleton";
import { radii, sizes, spacing } from "@/constants/theme";

interface SkeletonRowsProps {
  rowCount?: number;
  title?: string;
}

export function SkeletonRows({ rowCount = 3, title }: SkeletonRowsProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      <RowGroup title={title}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.iconTile}
              height={sizes.iconTile}
              radius={radii.tile}
            />
            <View style={styles.texts}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="80%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});

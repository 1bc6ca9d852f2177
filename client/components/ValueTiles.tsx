import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";
import { useScreenSize } from "@/hooks/useScreenSize";

const MIN_TILE_WIDTH = 84;

export interface ValueTile {
  value: string;
  label: string;
}

interface ValueTilesProps {
  tiles: ValueTile[];
}

/** A row of equally wide figures, which wraps at large font sizes. */
export function ValueTiles({ tiles }: ValueTilesProps) {
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useScreenSize();

  return (
    <View style={styles.row}>
      {tiles.map(({ value, label }) => (
        <Surface
          key={label}
          accessible
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText
            variant={isNarrow ? "bodyStrong" : "subheading"}
            align="center"
            tabular
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flex: 1,

    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

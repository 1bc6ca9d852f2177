import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Surface } from "@/components/Surface";
import { spacing } from "@/constants/theme";

const MIN_TILE_WIDTH = 84;
const NARROW_SCREEN_WIDTH = 360;

export interface ValueTile {
  value: string;
  label: string;
}

interface ValueTilesProps {
  tiles: ValueTile[];
}

/** A row of equally wide figures, which wraps at large font sizes. */
export function ValueTiles({ tiles }: ValueTilesProps) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {tiles.map(({ value, label }) => (
        <Surface
          key={label}
          accessible
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText
            variant={width < NARROW_SCREEN_WIDTH ? "bodyStrong" : "subheading"}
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
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

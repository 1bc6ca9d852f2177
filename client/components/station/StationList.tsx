import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/Divider";
import { StationRow } from "@/components/station/StationRow";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import type { Coordinates } from "@/lib/geography";
import type { ListedStation } from "@/lib/savedStations";

interface StationListProps extends Omit<
  FlashListProps<ListedStation>,
  "data" | "renderItem"
> {
  stations: readonly ListedStation[];
  origin: Coordinates | undefined;
  onStationPress: (stationId: string) => void;
}

/** A virtualised list that looks like one `RowGroup`. */
export function StationList({
  stations,
  origin,
  onStationPress,
  ...listProps
}: StationListProps) {
  const { colors } = useAppTheme();

  return (
    <FlashList
      data={stations}
      keyExtractor={(station) => station.id}
      // By default, a nearer station that arrives later would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.segment,
            index === 0 && styles.first,
            index === stations.length - 1 && styles.last,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {index > 0 && <Divider />}
          <StationRow station={item} origin={origin} onPress={onStationPress} />
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

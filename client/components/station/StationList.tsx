import { FlashList, type FlashListProps } from "@shopify/flash-list";

import { RowGroupSlice } from "@/components/RowGroupSlice";
import { StationRow } from "@/components/station/StationRow";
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
  return (
    <FlashList
      data={stations}
      keyExtractor={(station) => station.id}
      // By default, a nearer station that arrives later would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <RowGroupSlice
          index={index}
          isFirst={index === 0}
          isLast={index === stations.length - 1}
        >
          <StationRow station={item} origin={origin} onPress={onStationPress} />
        </RowGroupSlice>
      )}
      {...listProps}
    />
  );
}

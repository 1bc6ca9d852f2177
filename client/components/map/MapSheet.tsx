import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from "@gorhom/bottom-sheet";
import type { Ref } from "react";
import { StyleSheet, View } from "react-native";

import { useSheetAppearance } from "@/hooks/useSheetAppearance";

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={style} />;
}

function SheetHandle() {
  const { handleIndicatorStyle } = useSheetAppearance();

  return <View style={[styles.handle, handleIndicatorStyle]} />;
}

/**
 * A `BottomSheet` with fixed snap points. The library's own background and handle are announced as
 * sliders with English names, which screen readers cannot adjust, so both are replaced.
 */
export function MapSheet(props: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
  return (
    <BottomSheet
      {...useSheetAppearance()}
      accessibilityLabel={null}
      accessibilityRole={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "center",
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
  },
});

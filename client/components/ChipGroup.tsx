import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeading } from "./SectionHeading";
import { spacing } from "@/constants/theme";

interface ChipGroupProps {
  title?: string;
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ title, children }: ChipGroupProps) {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});

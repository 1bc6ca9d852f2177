import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii } from "@/constants/theme";

import { Divider } from "./Divider";
import { EntryTransition } from "./EntryTransition";
import { Surface } from "./Surface";

interface RowGroupSliceProps {
  /** The row's index in the list. */
  index: number;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row with its part of a `RowGroup`'s card, so that a list can recycle single rows. */
export function RowGroupSlice({
  index,
  isFirst,
  isLast,
  children,
}: RowGroupSliceProps) {
  return (
    <Surface
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <EntryTransition index={index}>{children}</EntryTransition>
    </Surface>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingVertical: 0,
    borderRadius: 0,
    borderTopWidth: 0,
    borderBottomWidth: 0,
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

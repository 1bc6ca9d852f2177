import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SessionSummary } from "@/api/generated";
import { Divider } from "@/components/Divider";
import { SectionHeading } from "@/components/SectionHeading";
import { Surface } from "@/components/Surface";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { SessionRow } from "@/screens/wallet/history/SessionRow";

function isSameMonth(
  session: SessionSummary,
  other: SessionSummary | undefined,
): boolean {
  if (!other) return false;
  const date = new Date(session.startedAt);
  const otherDate = new Date(other.startedAt);
  return (
    date.getFullYear() === otherDate.getFullYear() &&
    date.getMonth() === otherDate.getMonth()
  );
}

interface MonthCardSliceProps {
  session: SessionSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** One row with its part of the month's card, so that the list can recycle single rows. */
function MonthCardSlice({ session, isFirst, isLast }: MonthCardSliceProps) {
  const { formatMonth } = useFormatter();

  return (
    <View>
      {isFirst && <SectionHeading title={formatMonth(session.startedAt)} />}
      <Surface
        style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
      >
        {!isFirst && <Divider />}
        <SessionRow session={session} />
      </Surface>
    </View>
  );
}

interface HistoryListProps {
  sessions: SessionSummary[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function HistoryList({
  sessions,
  footer,
  onEndReached,
}: HistoryListProps) {
  return (
    <FlashList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item, index }) => (
        <MonthCardSlice
          session={item}
          isFirst={!isSameMonth(item, sessions[index - 1])}
          isLast={!isSameMonth(item, sessions[index + 1])}
        />
      )}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onEndReached={onEndReached}
    />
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
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

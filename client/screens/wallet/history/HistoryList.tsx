import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SessionSummary } from "@/api/generated";
import { RowGroupSlice } from "@/components/RowGroupSlice";
import { SectionHeading } from "@/components/SectionHeading";
import { spacing } from "@/constants/theme";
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
  const { formatMonth } = useFormatter();

  return (
    <FlashList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item, index }) => {
        const isFirst = !isSameMonth(item, sessions[index - 1]);
        const isLast = !isSameMonth(item, sessions[index + 1]);
        return (
          <View style={isLast && styles.monthEnd}>
            {isFirst && <SectionHeading title={formatMonth(item.startedAt)} />}
            <RowGroupSlice index={index} isFirst={isFirst} isLast={isLast}>
              <SessionRow session={item} />
            </RowGroupSlice>
          </View>
        );
      }}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  monthEnd: { paddingBottom: spacing.md },
});

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/theme";
import { useScreenSize } from "@/hooks/useScreenSize";

const LINE_STYLES = {
  item: {
    label: { variant: "body", color: "textMuted" },
    amount: { variant: "bodyStrong", color: "text" },
  },
  saving: {
    label: { variant: "body", color: "textMuted" },
    amount: { variant: "bodyStrong", color: "accent" },
  },
  total: {
    label: { variant: "subheading", color: "text" },
    amount: { variant: "subheading", color: "text" },
  },
  note: {
    label: { variant: "detail", color: "textMuted" },
    amount: { variant: "detailStrong", color: "textMuted" },
  },
} as const;

interface PriceLineProps {
  label: string;
  amount: string;
  kind?: keyof typeof LINE_STYLES;
}

export function PriceLine({ label, amount, kind = "item" }: PriceLineProps) {
  const canWrap = useScreenSize().hasLargeText && kind === "total";

  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      style={[styles.line, canWrap && styles.wrappingLine]}
    >
      <AppText {...LINE_STYLES[kind].label} style={styles.label}>
        {label}
      </AppText>
      <AppText
        {...LINE_STYLES[kind].amount}
        align="right"
        style={canWrap ? styles.wrappingAmount : styles.amount}
      >
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", columnGap: spacing.md },
  wrappingLine: { flexWrap: "wrap" },
  label: { flexGrow: 1, flexShrink: 1 },
  amount: { flexShrink: 0, maxWidth: "65%" },
  wrappingAmount: { flexGrow: 1, maxWidth: "100%" },
});

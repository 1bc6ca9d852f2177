import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/theme";

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface FootnoteProps {
  icon: IconName;
  text: string;
}

export function Footnote({ icon, text }: FootnoteProps) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors.textMuted} />
      <AppText variant="detail" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.md, padding: spacing.xs },
  text: { flex: 1 },
});

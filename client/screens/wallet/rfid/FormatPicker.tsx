import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RfidFormat } from "@/api/generated";
import { zRfidFormat } from "@/api/generated/zod.gen";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { TokenPicture } from "@/screens/wallet/rfid/TokenPicture";

interface FormatPickerProps {
  value: RfidFormat;
  onChange: (format: RfidFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps) {
  const { t } = useTranslation("wallet");
  const { colors } = useAppTheme();

  return (
    <View role="radiogroup" style={styles.row}>
      {zRfidFormat.options.map((format) => {
        const isSelected = format === value;
        return (
          <PressableScale
            key={format}
            role="radio"
            aria-label={t(`rfid.formats.${format}`)}
            aria-checked={isSelected}
            haptic="light"
            onPress={() => onChange(format)}
            style={[
              styles.option,
              {
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.accent : colors.border,
              },
            ]}
          >
            <TokenPicture format={format} width={96} />
            <AppText variant="bodyStrong" style={styles.name}>
              {t(`rfid.formats.${format}`)}
            </AppText>
            <AppText variant="caption" color="textMuted" align="center">
              {t(`rfid.formatHints.${format}`)}
            </AppText>
            <View style={styles.indicator}>
              <Icon
                name={isSelected ? "check-circle" : "circle"}
                size={18}
                color={isSelected ? colors.accent : colors.textMuted}
              />
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  option: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  name: { marginTop: spacing.sm },
  indicator: { position: "absolute", top: 10, right: 10 },
});

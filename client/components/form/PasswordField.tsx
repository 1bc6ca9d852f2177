import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/form/TextField";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import type { TextInputBoxProps } from "@/components/TextInputBox";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

export function PasswordField(props: TextInputBoxProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      icon="lock"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <PressableScale
          aria-label={
            isRevealed ? t("form.hidePassword") : t("form.showPassword")
          }
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        >
          <Icon
            name={isRevealed ? "eye-off" : "eye"}
            color={colors.textMuted}
          />
        </PressableScale>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.md,
  },
});

import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { fontFamilies, radii, sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

export interface TextInputBoxProps extends Omit<TextInputProps, "style"> {
  label: string;
  icon?: IconName;
  /** Shown after the text, for example "kWh". */
  unit?: string;
  hint?: string;
  /** Replaces `hint` and marks the input as invalid. */
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextInputBox({
  label,
  icon,
  unit,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputBoxProps) {
  const { colors, scheme } = useAppTheme();
  const { hasLargeText } = useScreenSize();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const note = error ?? hint;

  return (
    <View style={styles.container}>
      <AppText
        aria-hidden
        variant="label"
        color="textMuted"
        style={styles.inset}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && !hasLargeText && <Icon name={icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
        {trailing}
      </View>
      {note !== undefined && (
        <AppText
          role={error ? "alert" : undefined}
          variant="detail"
          color={error ? "danger" : "textMuted"}
          style={styles.inset}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});

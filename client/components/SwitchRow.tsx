import { Switch } from "react-native";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useAppTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityState={{ checked: value }}
          aria-label={rowProps.title}
          value={value}
          disabled={rowProps.disabled}
          onValueChange={onValueChange}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}

import { createContext, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";

import { type ColorScheme, type Palette, palettes } from "@/constants/theme";
import { usePreferences } from "@/context/PreferencesContext";

interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, AppTheme> = {
  dark: { scheme: "dark", colors: palettes.dark },
  light: { scheme: "light", colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreferences().preferences.theme;
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = preference === "system" ? systemScheme : preference;

  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}

import { createContext, type ReactNode, use, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";

import { type ColorScheme, type Palette, palettes } from "@/constants/theme";
import { usePreferences } from "@/context/PreferencesContext";

import { usePlatform } from "./RuntimeContext";

interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, AppTheme> = {
  dark: { scheme: "dark", colors: palettes.dark },
  light: { scheme: "light", colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

interface SchemeProviderProps {
  /** Defaults to the scheme of the system. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function SchemeProvider({ scheme, children }: SchemeProviderProps) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";

  return (
    <ThemeContext value={themes[scheme ?? systemScheme]}>
      {children}
    </ThemeContext>
  );
}

/** Applies the driver's theme to the app and to the system's dialogs and keyboard. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = usePlatform();
  const { theme } = usePreferences().preferences;

  useLayoutEffect(() => appearance.setTheme(theme), [appearance, theme]);

  return (
    <SchemeProvider scheme={theme === "system" ? undefined : theme}>
      {children}
    </SchemeProvider>
  );
}

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}

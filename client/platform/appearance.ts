import { Appearance } from "react-native";

import type { AppearanceService } from "./types";

export const nativeAppearance: AppearanceService = {
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};

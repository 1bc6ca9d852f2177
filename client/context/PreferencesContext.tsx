import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, type ReactNode, useEffect, useState } from "react";
import { z } from "zod";

import { zLanguage } from "@/api/generated/zod.gen";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { reportError } from "@/lib/reportError";
import { PREFERENCES_KEY, readStoredValue } from "@/lib/storage";

export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).default("system"),
  language: z.union([z.literal("system"), zLanguage]).default("system"),
  /** Whether the app opens on the map, not on Sign-in, for a guest. */
  hasChosenGuestMode: z.boolean().default(false),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Holds the device's settings. Renders `children` once they are loaded. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    void readStoredValue(PREFERENCES_KEY, preferencesSchema)
      .catch(reportError)
      .then((stored) => setPreferences(stored ?? preferencesSchema.parse({})));
  }, []);

  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>) => {
    const updated = { ...preferences, ...changes };
    setPreferences(updated);
    AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(updated)).catch(
      reportError,
    );
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      {children}
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, "PreferencesProvider");
}

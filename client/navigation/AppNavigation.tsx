import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { fontFamilies } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePreferences } from "@/context/PreferencesContext";
import { usePlatform } from "@/context/RuntimeContext";
import { useAppTheme } from "@/context/ThemeContext";
import { useSupportPhone } from "@/hooks/useSupportPhone";
import { useLanguageSync } from "@/hooks/useLanguageSync";
import { renderAccountScreens } from "@/navigation/accountScreens";
import { renderChargingScreens } from "@/navigation/chargingScreens";
import { createLinking } from "@/navigation/linking";
import { renderMapScreens } from "@/navigation/mapScreens";
import { navigationRef } from "@/navigation/navigationRef";
import { Stack } from "@/navigation/stack";
import TabNavigator from "@/navigation/TabNavigator";
import { renderTripScreens } from "@/navigation/tripScreens";
import { renderWalletScreens } from "@/navigation/walletScreens";
import { PendingDeletionGuard } from "@/screens/account/PendingDeletionGuard";
import { AlertsRuntime } from "@/screens/alerts/AlertsRuntime";

import { BarBackground } from "./BarBackground";

function useNavigationTheme(): Theme {
  const { colors, scheme } = useAppTheme();

  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export default function AppNavigation() {
  const { t } = useTranslation();
  const { colors, scheme } = useAppTheme();
  const { links } = usePlatform();
  const { state, isSignedIn } = useAuth();
  const { preferences } = usePreferences();
  const theme = useNavigationTheme();
  const hasSignedOut = state.status === "signedOut";
  const opensOnMap =
    isSignedIn || (preferences.hasChosenGuestMode && !hasSignedOut);

  useLanguageSync();
  // Stores the support number at launch, for when the server cannot be reached.
  useSupportPhone();

  // The reset also unmounts every screen that holds the driver's data in its state.
  useEffect(() => {
    if (hasSignedOut && navigationRef.isReady()) {
      navigationRef.resetRoot({ index: 0, routes: [{ name: "SignIn" }] });
    }
  }, [hasSignedOut]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={createLinking(links)}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Stack.Navigator
        initialRouteName={opensOnMap ? "Tabs" : "SignIn"}
        screenOptions={{
          headerBackButtonDisplayMode: "minimal",
          headerBackground: () => <BarBackground />,
          headerShadowVisible: false,
          headerTintColor: colors.text,
          headerTitleAlign: "center",
          headerTitleStyle: {
            fontFamily: fontFamilies.semiBold,
            fontSize: 18,
            fontWeight: "600",
          },
          headerTransparent: true,
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          // The title names the back button of the next screen for VoiceOver.
          options={{ headerShown: false, title: t("appName") }}
        />
        {renderAccountScreens(t)}
        {renderChargingScreens(t)}
        {renderMapScreens(t)}
        {renderTripScreens(t)}
        {renderWalletScreens(t)}
      </Stack.Navigator>
      <AlertsRuntime />
      <PendingDeletionGuard />
    </NavigationContainer>
  );
}

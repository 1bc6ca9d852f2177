import type { TFunction } from "i18next";

import { modalOptions, Stack } from "@/navigation/stack";
import AboutScreen from "@/screens/account/AboutScreen";
import PendingDeletionScreen from "@/screens/account/PendingDeletionScreen";
import ProfileScreen from "@/screens/account/ProfileScreen";
import SupportScreen from "@/screens/account/SupportScreen";
import ResetPasswordScreen from "@/screens/auth/ResetPasswordScreen";
import SignInScreen from "@/screens/auth/SignInScreen";
import SignUpScreen from "@/screens/auth/SignUpScreen";

export type AccountStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  PendingDeletion: { deletesAt: string };
  Profile: undefined;
  Support: undefined;
  About: undefined;
};

export function renderAccountScreens(t: TFunction) {
  return (
    <>
      <Stack.Group screenOptions={{ ...modalOptions, headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen
          name="PendingDeletion"
          component={PendingDeletionScreen}
        />
      </Stack.Group>
      <Stack.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t("profile.title", { ns: "account" }) }}
      />
      <Stack.Screen
        name="Support"
        component={SupportScreen}
        options={{ title: t("support.title", { ns: "account" }) }}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{ title: t("about.title", { ns: "account" }) }}
      />
    </>
  );
}

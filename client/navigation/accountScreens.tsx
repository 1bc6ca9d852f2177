import type { TFunction } from "i18next";

import { modalOptions, Stack } from "@/navigation/stack";
import ProfileScreen from "@/screens/account/ProfileScreen";
import SignInScreen from "@/screens/auth/SignInScreen";
import SignUpScreen from "@/screens/auth/SignUpScreen";

export type AccountStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  Profile: undefined;
};

export function renderAccountScreens(t: TFunction) {
  return (
    <>
      <Stack.Group screenOptions={{ ...modalOptions, headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t("profile.title", { ns: "account" }) }}
      />
    </>
  );
}

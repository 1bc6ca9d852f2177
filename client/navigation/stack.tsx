import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import { HeaderCloseButton } from "@/navigation/HeaderCloseButton";
import type { StackParamList } from "@/navigation/types";

export const Stack = createNativeStackNavigator<StackParamList>();

/** Presents a screen as a modal with a close button. */
export const modalOptions: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
  headerBackVisible: false,
  headerLeft: () => <HeaderCloseButton />,
};

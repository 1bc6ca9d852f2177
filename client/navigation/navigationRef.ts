import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackParamList } from "@/navigation/types";

/** Navigates from code that runs outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

import { useNavigation } from "@react-navigation/native";

import { useAuth } from "@/context/AuthContext";

/** Returns a function that runs `action` at once for a driver, and after Sign-in for a guest. */
export function useSignInGate(): (action?: () => void) => void {
  const navigation = useNavigation();
  const { isSignedIn, setPendingAction } = useAuth();

  return (action) => {
    if (isSignedIn) {
      action?.();
      return;
    }
    setPendingAction(action);
    navigation.navigate("SignIn");
  };
}

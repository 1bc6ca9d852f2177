import { StackActions, useNavigation } from "@react-navigation/native";

import type { AuthResponse } from "@/api/generated";
import { getAccountQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useRuntime } from "@/context/RuntimeContext";

interface AuthFlow {
  completeSignIn: (response: AuthResponse) => Promise<void>;
  /** Leaves the screen and resumes what the guest had started. */
  continueSignedIn: () => void;
  continueAsGuest: () => void;
}

/** The ways out of Sign-in and Sign-up. */
export function useAuthFlow(): AuthFlow {
  const navigation = useNavigation();
  const { authStore, queryClient } = useRuntime();
  const { runPendingAction } = useAuth();
  const { updatePreferences } = usePreferences();

  function closeScreen() {
    navigation.dispatch(
      navigation.canGoBack()
        ? StackActions.pop()
        : StackActions.replace("Tabs"),
    );
  }

  function continueSignedIn() {
    closeScreen();
    runPendingAction();
  }

  return {
    continueSignedIn,
    async completeSignIn({ token, user }) {
      await authStore.signIn(token);
      queryClient.setQueryData(getAccountQueryKey(), user);
      // A guest's cached prices lack the driver's discounts.
      void queryClient.invalidateQueries();
      const { deletesAt } = user;
      if (deletesAt)
        navigation.dispatch(
          StackActions.replace("PendingDeletion", { deletesAt }),
        );
      else continueSignedIn();
    },
    continueAsGuest() {
      updatePreferences({ hasChosenGuestMode: true });
      closeScreen();
    },
  };
}

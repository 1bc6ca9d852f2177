import {
  createContext,
  type ReactNode,
  useRef,
  useSyncExternalStore,
} from "react";

import { useRuntime } from "@/context/RuntimeContext";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { AuthState } from "@/lib/authStore";

interface AuthValue {
  state: AuthState;
  isSignedIn: boolean;
  /** Remembers what a guest was about to do when Sign-in opened. */
  setPendingAction: (action: (() => void) | undefined) => void;
  runPendingAction: () => void;
}

const AuthContext = createContext<AuthValue | null>(null);

/** Renders `children` once the stored token has been read. */
export function AuthProvider({ children }: { children: ReactNode }) {
  const { authStore } = useRuntime();
  const state = useSyncExternalStore(authStore.subscribe, authStore.getState);
  const pendingAction = useRef<() => void>(undefined);

  if (state.status === "restoring") return null;

  const value: AuthValue = {
    state,
    isSignedIn: state.status === "signedIn",
    setPendingAction: (action) => {
      pendingAction.current = action;
    },
    runPendingAction: () => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    },
  };

  return <AuthContext value={value}>{children}</AuthContext>;
}

export function useAuth(): AuthValue {
  return useRequiredContext(AuthContext, "AuthProvider");
}

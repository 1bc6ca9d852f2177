import { reportError } from "@/lib/reportError";
import type { SecureStorage } from "@/platform/types";

const TOKEN_KEY = "sessionToken";

export type AuthState =
  | { status: "restoring" }
  | { status: "guest" }
  | { status: "signedIn"; token: string }
  | { status: "signedOut"; cause: SignOutCause };

export type SignOutCause = "requested" | "expired";

export interface AuthStore {
  getState: () => AuthState;
  subscribe: (listener: () => void) => () => void;
  /** Returns the bearer token, reading secure storage until one read succeeds. */
  loadToken: () => Promise<string | undefined>;
  signIn: (token: string) => Promise<void>;
  signOut: (cause: SignOutCause) => Promise<void>;
}

/** Holds the token outside React, so that background tasks can call the API too. */
export function createAuthStore(storage: SecureStorage): AuthStore {
  const listeners = new Set<() => void>();
  let state: AuthState = { status: "restoring" };
  let restoration: Promise<void> | undefined;

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function restoreToken(): Promise<void> {
    const token = await storage.getItem(TOKEN_KEY);
    setState(
      token === null ? { status: "guest" } : { status: "signedIn", token },
    );
  }

  // The keychain can be locked. The stored token is left in place, and the next call retries.
  function handleRestoreError(error: unknown): void {
    reportError(error);
    restoration = undefined;
    setState({ status: "guest" });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async loadToken() {
      restoration ??= restoreToken().catch(handleRestoreError);
      await restoration;
      return state.status === "signedIn" ? state.token : undefined;
    },
    async signIn(token) {
      await storage.setItem(TOKEN_KEY, token);
      restoration = Promise.resolve();
      setState({ status: "signedIn", token });
    },
    async signOut(cause) {
      setState({ status: "signedOut", cause });
      await storage.removeItem(TOKEN_KEY);
    },
  };
}

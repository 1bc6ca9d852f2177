import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "@/api/generated";
import { useAuth } from "@/context/AuthContext";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useSocket, useSocketEvent } from "@/hooks/useSocket";
import { playHaptic } from "@/lib/haptics";
import {
  createSessionOptions,
  isRunning,
  refreshSessions,
  storeSession,
} from "@/lib/sessionCache";
import { navigationRef } from "@/navigation/navigationRef";

const SessionUpdatesContext = createContext(false);

/** Keeps the driver's sessions in the query cache current, whichever screen is open. */
export function SessionUpdatesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation("charging");
  const { formatMoney } = useFormatter();
  const { isSignedIn } = useAuth();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { socket, isConnected } = useSocket("/sessions", isSignedIn);

  function announceTransition(session: Session) {
    const hasSucceeded =
      session.state === "charging" || session.state === "completed";
    if (hasSucceeded) playHaptic("success");
    if (navigationRef.getCurrentRoute()?.name === "ActiveCharging") return;

    if (session.state === "completed")
      showToast(
        t("toasts.completed", { amount: formatMoney(session.costEur) }),
      );
    if (session.state === "failed")
      showToast(
        t(`failure.${session.failureReason ?? "station_error"}.title`),
        "danger",
      );
  }

  useSocketEvent<Session>(socket, "session", (session) => {
    const cached = queryClient.getQueryData(
      createSessionOptions(session.id).queryKey,
    );
    const isTransition =
      cached &&
      isRunning(cached) &&
      cached.revision < session.revision &&
      cached.state !== session.state;
    if (isTransition) announceTransition(session);
    storeSession(queryClient, session);
  });
  useSocketEvent(socket, "connect", () => refreshSessions(queryClient));
  useSocketEvent(socket, "resync", () => refreshSessions(queryClient));

  return (
    <SessionUpdatesContext value={isConnected}>
      {children}
    </SessionUpdatesContext>
  );
}

export function useAreSessionsLive(): boolean {
  return use(SessionUpdatesContext);
}

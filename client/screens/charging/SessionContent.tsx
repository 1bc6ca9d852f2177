import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "@/api/generated";
import { CallSupportRow } from "@/components/CallSupportRow";
import { GuestState } from "@/components/GuestState";
import { QueryScreen } from "@/components/QueryScreen";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useAuth } from "@/context/AuthContext";

interface SessionContentProps {
  query: UseQueryResult<Session>;
  skeleton: ReactNode;
  /** Shown above the support row when the session cannot be loaded. */
  failureNote?: ReactNode;
  children: (session: Session) => ReactNode;
}

/** `QueryScreen` for a session, which a guest can reach through a link. */
export function SessionContent({
  query,
  skeleton,
  failureNote,
  children,
}: SessionContentProps) {
  const { t } = useTranslation("charging");
  const { isSignedIn } = useAuth();

  if (!isSignedIn)
    return (
      <ScreenLayout>
        <GuestState
          icon="zap"
          title={t("guest.title")}
          message={t("guest.message")}
        />
      </ScreenLayout>
    );

  return (
    <QueryScreen
      query={query}
      skeleton={skeleton}
      failureHelp={
        <>
          {failureNote}
          <CallSupportRow />
        </>
      }
    >
      {children}
    </QueryScreen>
  );
}

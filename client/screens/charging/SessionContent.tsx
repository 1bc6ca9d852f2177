import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Session } from "@/api/generated";
import { CallSupportRow } from "@/components/CallSupportRow";
import { Footnote } from "@/components/Footnote";
import { GuestState } from "@/components/GuestState";
import { QueryScreen } from "@/components/QueryScreen";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { radii } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";

export function SessionSkeleton() {
  return (
    <>
      <View style={styles.centred}>
        <Skeleton width={240} height={240} radius={radii.full} />
      </View>
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={138} radius={radii.card} />
      <SkeletonRows rowCount={1} />
    </>
  );
}

interface SessionContentProps {
  query: UseQueryResult<Session>;
  children: (session: Session) => ReactNode;
}

/** `QueryScreen` for a session, which a guest can reach through a link. */
export function SessionContent({ query, children }: SessionContentProps) {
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
      skeleton={<SessionSkeleton />}
      failureHelp={
        <>
          <Footnote icon="info" text={t("active.loadFailedNote")} />
          <CallSupportRow />
        </>
      }
    >
      {children}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
});

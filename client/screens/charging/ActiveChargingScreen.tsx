import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Footnote } from "@/components/Footnote";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { radii } from "@/constants/theme";
import { useSession } from "@/hooks/useSessions";
import type { StackScreenProps } from "@/navigation/types";
import { FailedSession } from "@/screens/charging/FailedSession";
import { RunningSession } from "@/screens/charging/RunningSession";
import { SessionContent } from "@/screens/charging/SessionContent";

function SessionSkeleton() {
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

export default function ActiveChargingScreen({
  navigation,
  route,
}: StackScreenProps<"ActiveCharging">) {
  const { t } = useTranslation("charging");
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const stationName = query.data?.location.stationName;
  const isCompleted = query.data?.state === "completed";

  useEffect(() => {
    if (stationName) navigation.setOptions({ title: stationName });
  }, [stationName, navigation]);

  useEffect(() => {
    if (isCompleted) navigation.replace("Receipt", { sessionId });
  }, [isCompleted, navigation, sessionId]);

  return (
    <SessionContent
      query={query}
      skeleton={<SessionSkeleton />}
      failureNote={<Footnote icon="info" text={t("active.loadFailedNote")} />}
    >
      {(session) => {
        if (session.state === "completed")
          return (
            <ScreenLayout>
              <SessionSkeleton />
            </ScreenLayout>
          );
        if (session.state === "failed")
          return <FailedSession session={session} />;
        return (
          <RunningSession session={session} receivedAt={query.dataUpdatedAt} />
        );
      }}
    </SessionContent>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
});

import { useEffect } from "react";

import { ScreenLayout } from "@/components/ScreenLayout";
import { useSession } from "@/hooks/useSessions";
import type { StackScreenProps } from "@/navigation/types";
import { FailedSession } from "@/screens/charging/FailedSession";
import { RunningSession } from "@/screens/charging/RunningSession";
import {
  SessionContent,
  SessionSkeleton,
} from "@/screens/charging/SessionContent";

export default function ActiveChargingScreen({
  navigation,
  route,
}: StackScreenProps<"ActiveCharging">) {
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
    <SessionContent query={query}>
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

import { useEffect } from "react";
import { z } from "zod";

import { usePlatform } from "@/context/RuntimeContext";
import { navigationRef } from "@/navigation/navigationRef";

const subjectSchema = z.union([
  z.object({ stationId: z.uuid() }),
  z.object({ sessionId: z.uuid() }),
]);

function openSubject(data: unknown): void {
  const subject = subjectSchema.safeParse(data).data;
  if (!subject) return;
  if ("stationId" in subject) navigationRef.navigate("Station", subject);
  else navigationRef.navigate("ActiveCharging", subject);
}

/** Opens the station or the session that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { notifications } = usePlatform();

  useEffect(() => notifications.addTapListener(openSubject), [notifications]);
}

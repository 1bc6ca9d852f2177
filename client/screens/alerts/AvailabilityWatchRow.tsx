import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import {
  type StationDetail,
  unwatchStation,
  watchStation,
} from "@/api/generated";
import {
  listStationWatchesOptions,
  listStationWatchesQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { useAuth } from "@/context/AuthContext";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useSignInGate } from "@/hooks/useSignInGate";
import { useStationFilters } from "@/hooks/useStationFilters";
import { isWaitingRequired } from "@/lib/chargePoints";
import { NotificationsOffBanner } from "@/screens/alerts/NotificationsOffBanner";
import { useEnableNotifications } from "@/screens/alerts/useEnableNotifications";

/** "Tell me when it's free", while no point that matches the map's connector filter is free. */
export function AvailabilityWatchRow({ station }: { station: StationDetail }) {
  const { t } = useTranslation("alerts");
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { formatTime } = useFormatter();
  const { isSignedIn } = useAuth();
  const runSignedIn = useSignInGate();
  const enableNotifications = useEnableNotifications();
  const { connectorTypes = [] } = useStationFilters().filters;
  const stationId = station.id;
  const now = useNow(60_000);
  const watches = useQuery({
    ...listStationWatchesOptions(),
    enabled: isSignedIn,
  });
  const mutation = useMutation({
    scope: { id: `watch-${stationId}` },
    mutationFn: async (isWatching: boolean) => {
      const path = { stationId };
      if (!isWatching) await unwatchStation({ path, throwOnError: true });
      else if (await enableNotifications())
        await watchStation({
          path,
          body: { connectorTypes },
          throwOnError: true,
        });
    },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listStationWatchesQueryKey() }),
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });
  const watch = watches.data?.find(
    (other) =>
      other.stationId === stationId && Date.parse(other.expiresAt) > now,
  );

  if (!isWaitingRequired(station.chargePoints, connectorTypes)) return null;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell"
          tone="info"
          title={t("watch.title")}
          subtitle={
            watch
              ? t("watch.until", { time: formatTime(watch.expiresAt) })
              : t("watch.hint")
          }
          value={mutation.isPending ? mutation.variables : watch !== undefined}
          onValueChange={(isWatching) =>
            runSignedIn(() => mutation.mutate(isWatching))
          }
        />
      </RowGroup>
      {!mutation.isIdle && <NotificationsOffBanner />}
    </>
  );
}

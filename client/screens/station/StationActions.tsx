import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createDirections, type StationDetail } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { OpenInButton } from "@/components/map/OpenInButton";
import { spacing } from "@/constants/theme";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useNavigateToStation } from "@/hooks/useGuidance";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useShareRoute } from "@/hooks/useShareRoute";
import type { Coordinates } from "@/lib/geography";
import { reportError } from "@/lib/reportError";
import { decodeLeg } from "@/lib/tripPlan";

/** Returns the road from `origin` to `destination`, or no points if the server has none. */
async function loadTrack(
  origin: Coordinates,
  destination: Coordinates,
): Promise<Coordinates[]> {
  const { data, error } = await createDirections({
    body: { origin, destination },
  });
  if (!data) reportError(`POST /directions failed with code ${error?.code}`);
  return data ? decodeLeg(data) : [];
}

export function StationActions({ station }: { station: StationDetail }) {
  const { t } = useTranslation("station");
  const { position } = useDevicePosition();
  const { isNarrow } = useScreenSize();
  const shareRoute = useShareRoute();
  const navigateToStation = useNavigateToStation();
  const { name, lat, lon } = station;
  const destination = { name, lat, lon };
  // Without a track the file still holds the station, to which the receiving app finds the way.
  const share = useMutation({
    mutationFn: async () => {
      const track = position ? await loadTrack(position, { lat, lon }) : [];
      await shareRoute({ name, waypoints: [destination], track });
    },
  });

  return (
    <View style={styles.row}>
      <ActionButton
        label={t("navigate")}
        icon={isNarrow ? undefined : "navigation"}
        variant="secondary"
        size="compact"
        onPress={() => navigateToStation(station)}
        style={styles.button}
      />
      <View style={styles.handoff}>
        <OpenInButton
          itinerary={{ stops: [], destination }}
          icon={isNarrow ? undefined : "external-link"}
          size="compact"
          style={styles.button}
        />
        <IconButton
          label={t("shareRoute")}
          icon="share"
          disabled={share.isPending}
          onPress={share.mutate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    gap: spacing.sm,
  },
  handoff: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  button: { flexGrow: 1 },
});

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { StateMessage } from "@/components/StateMessage";
import { sizes, spacing } from "@/constants/theme";
import { usePlatform, useRuntime } from "@/context/RuntimeContext";
import { useGuidanceState } from "@/hooks/useGuidance";
import { usePermission } from "@/hooks/usePermission";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useSheetAppearance } from "@/hooks/useSheetAppearance";
import { isAtDestination } from "@/lib/guidance/state";
import { reportError } from "@/lib/reportError";
import type { StackScreenProps } from "@/navigation/types";

import { ArrivalSummary } from "./ArrivalSummary";
import { FreeDrivePanel } from "./FreeDrivePanel";
import { JourneyPanel } from "./JourneyPanel";
import { ManeuverBanner } from "./ManeuverBanner";
import { MapControls } from "./MapControls";
import { NavigatorMap } from "./NavigatorMap";
import { useStationsAhead } from "./useStationsAhead";

const MAX_PANEL_SHARE = {
  journey: 0.56,
  largeTextJourney: 0.7,
  freeDrive: 0.42,
};
/** The camera centres the car in a strip of this height above the panel. */
const CAR_STRIP_HEIGHT = 128;

interface LocationUnavailableProps {
  onClose: () => void;
  /** Set when the permission is granted but location is turned off. */
  onRetry?: () => void;
}

function LocationUnavailable({ onClose, onRetry }: LocationUnavailableProps) {
  const { t } = useTranslation(["navigator", "common"]);
  const { links } = usePlatform();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.unavailable,
        {
          paddingTop: insets.top + spacing.sm,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <IconButton
        icon="chevron-left"
        label={t("common:actions.back")}
        onPress={onClose}
      />
      <StateMessage
        icon="navigation"
        tone="warning"
        title={t("location.title")}
        message={t("location.message")}
        actionLabel={t("common:actions.openSettings")}
        actionIcon="settings"
        onAction={() => void links.openSettings().catch(reportError)}
      />
      {onRetry && (
        <ActionButton
          label={t("common:actions.retry")}
          variant="secondary"
          onPress={onRetry}
        />
      )}
    </ScrollView>
  );
}

export default function NavigatorScreen({
  navigation,
}: StackScreenProps<"Navigator">) {
  const { guidance } = useRuntime();
  const state = useGuidanceState();
  const permission = usePermission("location");
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { hasLargeText } = useScreenSize();
  const { backgroundStyle } = useSheetAppearance();
  const stationsAhead = useStationsAhead(state.fix !== null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);
  const { journey, progress } = state;
  const journeyPanelKind = hasLargeText ? "largeTextJourney" : "journey";
  const reachedStationId =
    progress.status === "arrived" ? journey?.leg.target.stationId : undefined;

  const requestPermission = useEffectEvent(() =>
    permission.request().catch(reportError),
  );
  useEffect(() => {
    if (permission.state === "undetermined") void requestPermission();
    if (permission.state === "granted" && isFocused) guidance.startTracking();
  }, [guidance, permission.state, isFocused]);

  // Guidance to a destination continues without the screen.
  useEffect(
    () => () => {
      const lastState = guidance.getState();
      if (!lastState.journey || isAtDestination(lastState))
        guidance.endGuidance();
    },
    [guidance],
  );

  useEffect(() => {
    if (reachedStationId && navigation.isFocused())
      navigation.navigate("Station", { stationId: reachedStationId });
  }, [navigation, reachedStationId]);

  function endGuidance() {
    navigation.goBack();
    guidance.endGuidance();
  }

  if (permission.state === "denied")
    return <LocationUnavailable onClose={navigation.goBack} />;
  if (state.hasLocationFailed)
    return (
      <LocationUnavailable
        onClose={navigation.goBack}
        onRetry={() => guidance.startTracking()}
      />
    );

  return (
    <View style={styles.fill}>
      <View style={StyleSheet.absoluteFill}>
        <NavigatorMap
          state={state}
          stations={stationsAhead.data?.map(({ station }) => station) ?? []}
          padding={{
            top: Math.max(0, height - panelHeight - CAR_STRIP_HEIGHT),
            right: 0,
            bottom: panelHeight,
            left: 0,
          }}
          isFollowing={isFollowing}
          onPan={() => setIsFollowing(false)}
        />
      </View>
      <View
        pointerEvents="box-none"
        style={[
          styles.fill,
          styles.column,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        {isFocused && (
          <ManeuverBanner state={state} stationsAhead={stationsAhead.data} />
        )}
        <MapControls
          state={state}
          isFollowing={isFollowing}
          onRecentre={() => setIsFollowing(true)}
        />
      </View>
      <View
        onLayout={({ nativeEvent }) =>
          setPanelHeight(nativeEvent.layout.height)
        }
        style={[
          backgroundStyle,
          styles.panel,
          {
            paddingBottom: Math.max(insets.bottom, spacing.lg),
            maxHeight:
              height *
              MAX_PANEL_SHARE[journey ? journeyPanelKind : "freeDrive"],
          },
        ]}
      >
        <ScrollView
          contentContainerStyle={[styles.column, styles.panelContent]}
        >
          {journey ? (
            <JourneyPanel state={state} journey={journey} onEnd={endGuidance} />
          ) : (
            <FreeDrivePanel
              entries={stationsAhead.data}
              error={stationsAhead.error}
              onEnd={endGuidance}
            />
          )}
        </ScrollView>
        {journey && !isAtDestination(state) && (
          <View style={[styles.column, styles.footer]}>
            <ArrivalSummary
              state={state}
              journey={journey}
              onEnd={endGuidance}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  panel: { overflow: "hidden" },
  panelContent: { paddingTop: spacing.lg },
  footer: { paddingTop: spacing.sm },
  unavailable: { flexGrow: 1, paddingHorizontal: spacing.lg },
});

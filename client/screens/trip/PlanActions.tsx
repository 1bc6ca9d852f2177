import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { FooterFade } from "@/components/FooterFade";
import { OpenInButton } from "@/components/map/OpenInButton";
import { contentColumn, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useStartGuidance } from "@/hooks/useGuidance";
import { useScreenSize } from "@/hooks/useScreenSize";
import type { PlannedTrip } from "@/hooks/useTripPlan";
import { createTripJourney } from "@/lib/guidance/journey";

import { useTripText } from "./useTripText";

/** Starts a plan, or hands it to an external navigator. */
export function PlanActions({ request, plan }: PlannedTrip) {
  const { t } = useTranslation(["trip", "navigator"]);
  const { colors } = useAppTheme();
  const { createItinerary } = useTripText();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useScreenSize();
  const startGuidance = useStartGuidance();

  return (
    <View
      style={{
        backgroundColor: colors.background,
        paddingBottom: Math.max(insets.bottom, spacing.md),
      }}
    >
      <FooterFade />
      <View style={styles.row}>
        <OpenInButton
          itinerary={createItinerary({ request, plan })}
          icon={isNarrow ? undefined : "external-link"}
        />
        <ActionButton
          label={t("navigator:start")}
          icon="navigation"
          onPress={() =>
            startGuidance(createTripJourney(request, plan, t("unnamedPlace")))
          }
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  fill: { flexGrow: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ChargePoint } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { useSignInGate } from "@/hooks/useSignInGate";
import { rankPointIds } from "@/lib/chargePoints";
import { ConnectorRow } from "@/screens/station/ConnectorRow";

const COLLAPSED_POINT_COUNT = 5;
const CLOCK_INTERVAL_MS = 5_000;

interface ChargePointListProps {
  points: readonly ChargePoint[];
  scannedPointId: string | undefined;
  isOutdated: boolean;
}

export function ChargePointList({
  points,
  scannedPointId,
  isOutdated,
}: ChargePointListProps) {
  const { t } = useTranslation("station");
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  // Ranked once, so that a live change never moves another point's Charge under the driver's thumb.
  const [rankedIds] = useState(() => rankPointIds(points, scannedPointId));

  const rankedPoints = [...points].sort(
    (left, right) => rankedIds.indexOf(left.id) - rankedIds.indexOf(right.id),
  );
  const isCollapsed = !isExpanded && points.length > COLLAPSED_POINT_COUNT + 1;
  const visiblePoints = isCollapsed
    ? rankedPoints.slice(0, COLLAPSED_POINT_COUNT)
    : rankedPoints;
  const isLive =
    !isOutdated && points.some(({ status }) => status !== "unknown");
  const startablePoints = visiblePoints.filter(({ connectors }) =>
    connectors.some(({ isStartable }) => isStartable),
  );
  const hint = isOutdated
    ? startablePoints.length > 0 && t("points.chargingUnavailable")
    : startablePoints.some(({ status }) => status === "occupied") &&
      t("points.pluggedInHint");

  return (
    <>
      <RowGroup title={t(isLive ? "points.liveTitle" : "points.title")}>
        {visiblePoints.flatMap((point) =>
          point.connectors.map((connector) => (
            <ConnectorRow
              key={connector.id}
              point={point}
              connector={connector}
              now={now}
              isScanned={point.id === scannedPointId}
              isOutdated={isOutdated}
              onCharge={() =>
                runSignedIn(() =>
                  navigation.navigate("StartCharge", {
                    connectorId: connector.id,
                  }),
                )
              }
            />
          )),
        )}
        {isCollapsed && (
          <ListRow
            icon="more-horizontal"
            tone="neutral"
            title={t("points.showAll", { count: points.length })}
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {hint && (
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});

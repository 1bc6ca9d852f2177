import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { StationDetail } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";
import { useSignInGate } from "@/hooks/useSignInGate";
import { formatOpeningHours } from "@/screens/station/describeOpening";

export function StationAbout({ station }: { station: StationDetail }) {
  const { t } = useTranslation("station");
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const { formatDate } = useFormatter();

  return (
    <>
      <RowGroup title={t("about.title")}>
        <ListRow
          icon="clock"
          tone="info"
          title={t("about.hours")}
          subtitle={
            formatOpeningHours(station.openingHours, station.opening, t) ??
            t("opening.unknown")
          }
        />
        <ListRow
          icon="flag"
          tone="warning"
          title={t("about.report")}
          subtitle={t("about.reportHint")}
          onPress={() =>
            runSignedIn(() =>
              navigation.navigate("ReportProblem", {
                stationId: station.id,
                stationName: station.name,
              }),
            )
          }
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t("about.updated", { date: formatDate(station.updatedAt) })}
      </AppText>
    </>
  );
}

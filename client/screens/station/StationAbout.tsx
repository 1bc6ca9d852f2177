import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { StationDetail } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";
import { useSignInGate } from "@/hooks/useSignInGate";
import { formatOpeningHours } from "@/screens/station/formatOpeningHours";

export function StationAbout({ station }: { station: StationDetail }) {
  const { t, i18n } = useTranslation("station");
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const { formatDate } = useFormatter();

  function describeHours(): string {
    if (station.opening.isAlwaysOpen) return t("opening.always");
    return station.openingHours === null
      ? t("opening.unknown")
      : formatOpeningHours(station.openingHours, i18n.language, t);
  }

  return (
    <>
      <RowGroup title={t("about.title")}>
        <ListRow
          icon="clock"
          tone="info"
          title={t("about.hours")}
          subtitle={describeHours()}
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

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useJourney } from "@/hooks/useGuidance";
import { getDestination } from "@/lib/guidance/journey";

/** Opens the navigator: with the journey that is under way, or else in free drive. */
export function NavigatorRow() {
  const { t } = useTranslation("navigator");
  const navigation = useNavigation();
  const journey = useJourney();

  return (
    <RowGroup>
      <ListRow
        icon={journey ? "navigation-2" : "compass"}
        tone="info"
        title={t(journey ? "stop.resume" : "freeDrive.title")}
        subtitle={
          journey
            ? t("route.to", { name: getDestination(journey).name })
            : t("freeDrive.message")
        }
        onPress={() => navigation.navigate("Navigator")}
      />
    </RowGroup>
  );
}

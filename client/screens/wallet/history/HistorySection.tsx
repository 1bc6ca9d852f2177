import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { QuerySection } from "@/components/QuerySection";
import { RowGroup } from "@/components/RowGroup";
import { useRecentSessions } from "@/hooks/useSessions";
import { SessionRow } from "@/screens/wallet/history/SessionRow";

export function HistorySection() {
  const { t } = useTranslation("wallet");
  const navigation = useNavigation();

  return (
    <QuerySection title={t("history.title")} query={useRecentSessions()}>
      {({ sessions }) => (
        <RowGroup title={t("history.title")}>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {sessions.length === 0 ? (
            <ListRow
              icon="map"
              title={t("history.empty.title")}
              subtitle={t("history.empty.action")}
              onPress={() => navigation.navigate("Tabs", { screen: "Map" })}
            />
          ) : (
            <ListRow
              icon="list"
              tone="neutral"
              title={t("history.all")}
              onPress={() => navigation.navigate("History")}
            />
          )}
        </RowGroup>
      )}
    </QuerySection>
  );
}

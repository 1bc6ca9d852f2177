import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SessionSummary } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

export function SessionRow({ session }: { session: SessionSummary }) {
  const { t } = useTranslation("wallet");
  const { formatDate, formatEnergy, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const hasFailed = session.state === "failed";

  function getOutcome(): { text: string; tone: Tone; icon: IconName } {
    if (session.paymentStatus === "outstanding")
      return {
        text: t("history.unpaid"),
        tone: "danger",
        icon: "alert-circle",
      };
    if (!hasFailed)
      return { text: formatEnergy(session.kwh), tone: "accent", icon: "zap" };
    if (session.kwh > 0)
      return {
        text: t("history.interrupted"),
        tone: "warning",
        icon: "zap-off",
      };
    return { text: t("history.notStarted"), tone: "neutral", icon: "zap-off" };
  }

  const outcome = getOutcome();

  return (
    <ListRow
      icon={outcome.icon}
      tone={outcome.tone}
      title={session.stationName}
      subtitle={`${formatDate(session.startedAt)} · ${outcome.text}`}
      value={formatMoney(session.costEur)}
      onPress={() => navigation.navigate("Receipt", { sessionId: session.id })}
    />
  );
}

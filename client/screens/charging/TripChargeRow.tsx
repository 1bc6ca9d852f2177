import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";
import { useGuidanceState } from "@/hooks/useGuidance";
import { hasEnoughCharge } from "@/lib/guidance/state";

/** The level that the trip needs, while the car is at one of its stops. */
export function TripChargeRow() {
  const { t } = useTranslation("navigator");
  const { formatPercent } = useFormatter();
  const state = useGuidanceState();
  const stop = state.journey?.leg.stop;
  if (!stop || !state.visit) return null;

  const requirement = t("stop.needs", {
    percent: formatPercent(Math.ceil(stop.chargeToPct)),
  });
  return (
    <RowGroup>
      {hasEnoughCharge(state) ? (
        <ListRow icon="check" title={t("stop.enough")} subtitle={requirement} />
      ) : (
        <ListRow
          icon="navigation"
          tone="info"
          title={requirement}
          subtitle={t("stop.willTell")}
        />
      )}
    </RowGroup>
  );
}

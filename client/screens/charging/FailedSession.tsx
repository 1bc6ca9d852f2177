import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Session } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { CallSupportRow } from "@/components/CallSupportRow";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StateMessage } from "@/components/StateMessage";
import { ValueTiles } from "@/components/ValueTiles";
import { useFormatter } from "@/hooks/useFormatter";
import { PaymentCard } from "@/screens/charging/PaymentCard";
import { getFailureTextKey } from "@/screens/charging/sessionPhase";

export function FailedSession({ session }: { session: Session }) {
  const { t } = useTranslation(["charging", "common"]);
  const { formatEnergy, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const textKey = getFailureTextKey(session);

  return (
    <ScreenLayout
      secondaryAction={
        <ActionButton
          label={t("failure.openStation")}
          icon="map-pin"
          variant="secondary"
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo("Tabs", {
                screen: "Map",
                params: { stationId: session.location.stationId },
              }),
            )
          }
        />
      }
      footer={
        session.receipt ? (
          <ActionButton
            label={t("failure.openReceipt")}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace("Receipt", { sessionId: session.id }),
              )
            }
          />
        ) : (
          <ActionButton
            label={t("common:actions.retry")}
            icon="refresh-cw"
            onPress={() =>
              navigation.dispatch(
                StackActions.replace("StartCharge", {
                  connectorId: session.connectorId,
                }),
              )
            }
          />
        )
      }
    >
      <StateMessage
        icon="zap-off"
        tone={textKey === "cancelled" ? "neutral" : "danger"}
        title={t(`failure.${textKey}.title`)}
        message={t(`failure.${textKey}.message`)}
      />
      {session.isStopOverdue && (
        <Banner
          icon="alert-triangle"
          title={t("stop.overdueTitle")}
          message={t("stop.overdueMessage")}
        />
      )}
      {session.kwh > 0 && (
        <ValueTiles
          tiles={[
            { value: formatEnergy(session.kwh), label: t("energy") },
            { value: formatMoney(session.costEur), label: t("failure.cost") },
          ]}
        />
      )}
      <PaymentCard payment={session.payment} />
      <CallSupportRow />
    </ScreenLayout>
  );
}

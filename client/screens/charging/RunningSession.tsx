import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import type { Session } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { CallSupportRow } from "@/components/CallSupportRow";
import { Footnote } from "@/components/Footnote";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ValueTiles } from "@/components/ValueTiles";
import { useAreSessionsLive } from "@/context/SessionUpdatesContext";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useSetSessionLimit } from "@/hooks/useSessions";
import { LimitRow } from "@/screens/charging/LimitRow";
import { PowerCard } from "@/screens/charging/PowerCard";
import { getSessionPhase } from "@/screens/charging/sessionPhase";
import { SessionRing } from "@/screens/charging/SessionRing";
import { StopButton } from "@/screens/charging/StopButton";
import { TripChargeRow } from "@/screens/charging/TripChargeRow";
import { usePaymentCardName } from "@/screens/charging/usePaymentCardName";

interface SessionProps {
  session: Session;
}

function StartSteps({ session: { location, payment } }: SessionProps) {
  const { t } = useTranslation("charging");
  const { formatMoney } = useFormatter();
  const cardName = usePaymentCardName(payment);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="check"
          title={t("active.reserved", {
            amount: formatMoney(payment.preauthorisationEur),
          })}
          subtitle={cardName}
        />
        <ListRow
          icon="zap"
          tone="info"
          title={t("active.plugIn")}
          subtitle={
            location.pointLabel === null
              ? location.address
              : t("active.point", { pointLabel: location.pointLabel })
          }
        />
      </RowGroup>
      <Footnote icon="shield" text={t("active.pendingNote")} />
    </>
  );
}

function SessionFigures({
  session,
  isTicking,
}: SessionProps & { isTicking: boolean }) {
  const { t } = useTranslation("charging");
  const { formatElapsed, formatEnergy, formatMoney, formatUnitPrice } =
    useFormatter();
  const now = useNow(1000);
  const secondsSinceStart = isTicking
    ? (now - Date.parse(session.startedAt)) / 1000
    : 0;

  return (
    <ValueTiles
      tiles={[
        // Without a battery level, the ring shows the energy.
        session.carSocPct === null
          ? {
              value: formatUnitPrice(session.price.discountedPricePerKwh),
              label: t("active.pricePerKwh"),
            }
          : { value: formatEnergy(session.kwh), label: t("energy") },
        { value: formatMoney(session.costEur), label: t("active.cost") },
        {
          value: formatElapsed(
            Math.max(session.durationSeconds, secondsSinceStart),
          ),
          label: t("active.elapsed"),
        },
      ]}
    />
  );
}

function SessionLimitCard({ session }: SessionProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const setLimit = useSetSessionLimit();

  return (
    <RowGroup>
      <LimitRow
        limit={session.limit}
        canLimitBattery={session.location.currentType === "DC"}
        disabled={!isOnline || setLimit.isPending}
        onChange={(body) =>
          setLimit.mutate(
            { path: { id: session.id }, body },
            { onError: (error) => showToast(getErrorMessage(error), "danger") },
          )
        }
      />
    </RowGroup>
  );
}

interface RunningSessionProps extends SessionProps {
  /** When `session` was received, in epoch milliseconds. */
  receivedAt: number;
}

export function RunningSession({ session, receivedAt }: RunningSessionProps) {
  const { t } = useTranslation("charging");
  const { formatTime } = useFormatter();
  const isLive = useAreSessionsLive();
  const phase = getSessionPhase(session, isLive);

  return (
    <ScreenLayout footer={<StopButton session={session} />}>
      <SessionRing session={session} phase={phase} />
      {!isLive && (
        <Banner
          icon="wifi-off"
          title={t("active.lastValues", { time: formatTime(receivedAt) })}
          message={t("active.reconnecting")}
        />
      )}
      {session.isStopOverdue && (
        <Banner
          icon="alert-triangle"
          title={t("stop.overdueTitle")}
          message={t("stop.overdueMessage")}
        />
      )}
      {session.state === "pending" ? (
        <StartSteps session={session} />
      ) : (
        <>
          <SessionFigures session={session} isTicking={phase === "charging"} />
          <PowerCard session={session} isLive={isLive} />
        </>
      )}
      {session.state === "charging" && <TripChargeRow />}
      {session.state === "charging" && <SessionLimitCard session={session} />}
      {session.state === "stopping" && !session.isStopOverdue && (
        <Footnote icon="info" text={t("active.stoppingNote")} />
      )}
      <CallSupportRow />
    </ScreenLayout>
  );
}

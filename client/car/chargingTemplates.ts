import type { Session } from "@/api/generated";
import type { ConfirmationView } from "@/car/state";
import {
  describeConnector,
  describePrice,
  getCarFormatter,
  t,
} from "@/car/texts";
import { formatCardName } from "@/lib/cards";
import { joinDetails } from "@/lib/joinDetails";
import { isRunning } from "@/lib/sessionCache";
import type { CarAction, CarRow, CarTemplate } from "@/platform/car/types";
import {
  getFailureTextKey,
  getSessionPhase,
} from "@/screens/charging/sessionPhase";

export function createConfirmationTemplate({
  quote: { location, price, preauthorisationEur },
  card,
  vehicle,
  phase,
}: ConfirmationView): CarTemplate {
  const { formatMoney, formatUnitPrice } = getCarFormatter();
  const { pointLabel, connectorType, powerKw } = location;

  return {
    kind: "information",
    title: location.stationName,
    rows: [
      {
        title: t("confirmation.instruction"),
        detail: phase === "ready" ? undefined : t(`confirmation.${phase}`),
      },
      {
        title: describeConnector(connectorType, powerKw),
        detail: joinDetails([
          pointLabel && t("charging:active.point", { pointLabel }),
          vehicle?.model,
        ]),
      },
      {
        title: describePrice(
          price.discountedPricePerKwh,
          price.discountedPricePerMin,
          formatUnitPrice,
        ),
        detail: joinDetails([t("charging:start.priceTitle"), price.planName]),
      },
      {
        title: formatCardName(card),
        detail: t("charging:start.reservation", {
          amount: formatMoney(preauthorisationEur),
        }),
      },
    ],
    actions: [
      {
        label: t("confirmation.submit"),
        command: { type: "startSession" },
        isPrimary: true,
      },
    ],
  };
}

function createStatusRow(session: Session, isLive: boolean): CarRow {
  if (session.isStopOverdue) {
    return {
      title: t("charging:stop.overdueTitle"),
      detail: t("charging:stop.overdueMessage"),
    };
  }
  if (session.state === "failed") {
    const key = getFailureTextKey(session);
    return {
      title: t(`charging:failure.${key}.title`),
      detail: t(`charging:failure.${key}.message`),
    };
  }
  if (session.state === "completed")
    return { title: t("completed.title"), detail: t("completed.detail") };

  const { formatPercent, formatPower } = getCarFormatter();
  return {
    title: t("rows.status"),
    detail: joinDetails([
      t(`charging:phases.${getSessionPhase(session, isLive)}`),
      session.powerKw !== null && formatPower(session.powerKw),
      session.carSocPct !== null &&
        t("batteryLevel", { percent: formatPercent(session.carSocPct) }),
    ]),
  };
}

function createSessionActions(session: Session): [CarAction, CarAction?] {
  if (!isRunning(session))
    return [{ label: t("common:actions.done"), command: { type: "back" } }];
  // A locked iPhone runs no reconnection timer, and a template's actions cannot be updated.
  return [
    { label: t("refresh"), command: { type: "refresh" } },
    {
      label: t("charging:stop.action"),
      command: { type: "openStopConfirmation" },
      isPrimary: true,
    },
  ];
}

export function createSessionTemplate(
  session: Session,
  isLive: boolean,
): CarTemplate {
  const { formatDuration, formatEnergy, formatMoney } = getCarFormatter();
  // Android Auto counts a changed row title against its template quota, so live values are details.
  const createValueRow = (label: string, value: string): CarRow =>
    isRunning(session)
      ? { title: label, detail: value }
      : { title: value, detail: label };

  return {
    kind: "information",
    title: session.location.stationName,
    rows: [
      createStatusRow(session, isLive),
      createValueRow(t("charging:energy"), formatEnergy(session.kwh)),
      createValueRow(
        t("charging:receipt.duration"),
        formatDuration(session.durationSeconds / 60),
      ),
      createValueRow(
        isRunning(session)
          ? t("charging:active.cost")
          : t("charging:receipt.total"),
        formatMoney(session.costEur),
      ),
    ],
    actions: createSessionActions(session),
  };
}

/** The primary action declines, so that a double press on the session's Stop does not end it. */
export function createStopConfirmationTemplate(title: string): CarTemplate {
  return {
    kind: "information",
    title,
    rows: [
      {
        title: t("charging:stop.title"),
        detail: t("charging:stop.message"),
        icon: "warning",
      },
    ],
    actions: [
      { label: t("charging:stop.action"), command: { type: "stopSession" } },
      {
        label: t("charging:stop.decline"),
        command: { type: "back" },
        isPrimary: true,
      },
    ],
  };
}

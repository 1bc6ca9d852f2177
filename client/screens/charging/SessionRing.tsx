import { useTranslation } from "react-i18next";

import type { Session } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { ChargeRing } from "@/screens/charging/ChargeRing";
import {
  PHASE_APPEARANCES,
  type SessionPhase,
} from "@/screens/charging/sessionPhase";

interface SessionRingProps {
  session: Session;
  phase: SessionPhase;
}

interface RingValueProps {
  phase: SessionPhase;
  fraction?: number;
  value: string;
  unit: string;
  caption: string;
}

function RingValue({ phase, fraction, value, unit, caption }: RingValueProps) {
  const { t } = useTranslation("charging");

  return (
    <ChargeRing fraction={fraction} isDimmed={phase === "reconnecting"}>
      <Badge label={t(`phases.${phase}`)} {...PHASE_APPEARANCES[phase]} />
      <AppText
        variant={value.length + unit.length > 5 ? "amount" : "display"}
        tabular
        allowFontScaling={false}
      >
        {value}
        <AppText variant="heading" allowFontScaling={false}>
          {unit}
        </AppText>
      </AppText>
      <AppText
        variant="detail"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {caption}
      </AppText>
    </ChargeRing>
  );
}

function CountdownRing({ session, phase }: SessionRingProps) {
  const { t } = useTranslation("charging");
  const now = useNow(1000);
  const deadline = Date.parse(session.startDeadlineAt ?? session.requestedAt);
  const timeoutMs = Math.max(deadline - Date.parse(session.requestedAt), 1);
  // The phone's clock may differ from the server's.
  const remainingMs = Math.min(Math.max(deadline - now, 0), timeoutMs);

  return (
    <RingValue
      phase={phase}

      value={String(Math.round(remainingMs / 1000))}
      unit={t("active.secondsUnit")}
      caption={t("active.waiting")}
    />
  );
}

/** Shows the countdown while pending, then the battery level or else the energy delivered. */
export function SessionRing({ session, phase }: SessionRingProps) {
  const { t } = useTranslation("charging");
  const { formatDuration, formatNumber, formatPercent } = useFormatter();
  const { carSocPct, estimate } = session;

  if (session.state === "pending")
    return <CountdownRing session={session} phase={phase} />;
  if (carSocPct === null) {
    return (
      <RingValue
        phase={phase}
        value={formatNumber(session.kwh, 1)}
        unit={t("active.energyUnit")}
        caption={t("active.delivered")}
      />
    );
  }

  const caption =
    estimate && phase === "charging"
      ? t("active.estimate", {
          battery: formatPercent(estimate.targetSocPct),
          duration: formatDuration(estimate.remainingMin),
        })
      : t("battery");

  return (
    <RingValue
      phase={phase}
      fraction={carSocPct / 100}
      value={formatNumber(carSocPct)}
      unit="%"
      caption={caption}
    />
  );
}

import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { Footnote } from "@/components/Footnote";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { useRuntime } from "@/context/RuntimeContext";
import { type Battery, roundSocPct } from "@/lib/guidance/battery";
import type { Journey } from "@/lib/guidance/journey";
import { PercentSlider } from "@/screens/trip/PercentSlider";

interface JourneySheetProps {
  journey: Journey;
  battery: Battery;
  /** False while `battery` is only a proposal. */
  hasEstimate: boolean;
  onClose: () => void;
}

/** Corrects the battery estimate, and skips the next stop or waypoint. */
export function JourneySheet({
  journey,
  battery,
  hasEstimate,
  onClose,
}: JourneySheetProps) {
  const { t } = useTranslation(["navigator", "common"]);
  const { guidance } = useRuntime();
  const canSkip = journey.laterLegs.length > 0;

  function confirmLevel() {
    if (!hasEstimate) guidance.correctBattery(battery);
    onClose();
  }

  function skipTarget() {
    guidance.skipTarget();
    onClose();
  }

  return (
    <ModalSheet
      visible
      title={t(canSkip ? "battery.title" : "battery.label")}
      onClose={onClose}
      footer={
        <ActionButton label={t("common:actions.done")} onPress={confirmLevel} />
      }
    >
      <RowGroup>
        <PercentSlider
          label={t("battery.now")}
          value={roundSocPct(battery.socPct)}
          minimum={0}
          maximum={100}
          onChange={(socPct) => guidance.correctBattery({ ...battery, socPct })}
        />
      </RowGroup>
      <Footnote
        icon="info"
        text={t(hasEstimate ? "battery.hint" : "battery.enterHint")}
      />
      {canSkip && (
        <RowGroup>
          <ListRow
            icon="skip-forward"
            tone="warning"
            title={t("skip", { name: journey.leg.target.name })}
            onPress={skipTarget}
          />
        </RowGroup>
      )}
    </ModalSheet>
  );
}

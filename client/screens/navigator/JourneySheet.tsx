import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { Footnote } from "@/components/Footnote";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { useRuntime } from "@/context/RuntimeContext";
import type { Journey } from "@/lib/guidance/journey";
import { PercentSlider } from "@/screens/trip/PercentSlider";

interface JourneySheetProps {
  journey: Journey;
  socPct: number;
  onClose: () => void;
}

/** Corrects the battery estimate, and skips the next stop or waypoint. */
export function JourneySheet({ journey, socPct, onClose }: JourneySheetProps) {
  const { t } = useTranslation(["navigator", "common"]);
  const { guidance } = useRuntime();

  function skipTarget() {
    guidance.startNextLeg();
    onClose();
  }

  return (
    <ModalSheet
      visible
      title={t("battery.title")}
      onClose={onClose}
      footer={
        <ActionButton label={t("common:actions.done")} onPress={onClose} />
      }
    >
      <RowGroup>
        <PercentSlider
          label={t("battery.now")}
          value={socPct}
          minimum={0}
          maximum={100}
          onChange={(value) => guidance.correctBattery(value)}
        />
      </RowGroup>
      <Footnote icon="info" text={t("battery.hint")} />
      {journey.laterLegs.length > 0 && (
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

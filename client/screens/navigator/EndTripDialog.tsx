import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { getDestination, type Journey } from "@/lib/guidance/journey";

interface EndTripDialogProps {
  visible: boolean;
  journey: Journey;
  /** The action that would discard `journey`. */
  action: "end" | "findStation";
  onConfirm: () => void;
  onCancel: () => void;
}

export function EndTripDialog({
  journey,
  action,
  ...dialogProps
}: EndTripDialogProps) {
  const { t } = useTranslation("navigator");
  const { name } = getDestination(journey);

  return (
    <ConfirmDialog
      title={t("endTrip.title")}
      message={t(`endTrip.${action}.message`, { name })}
      confirmLabel={t(`endTrip.${action}.confirm`)}
      cancelLabel={t("endTrip.cancel")}
      {...dialogProps}
    />
  );
}

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ConfirmDialog";

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
}

/** Asks before the driver leaves a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // Sign-out resets the stack, and cannot be declined.
    if (action.type === "RESET") navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleDiscard() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== undefined}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}

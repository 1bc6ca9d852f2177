import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useStopSession } from "@/hooks/useSessions";

export function StopButton({ session }: { session: Session }) {
  const { t } = useTranslation("charging");
  const isOnline = useIsOnline();
  const stop = useStopSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = session.state === "pending" ? "cancelStart" : "stop";

  function closeDialog() {
    stop.reset();
    setIsConfirming(false);
  }

  if (session.state === "stopping") {
    return (
      <ActionButton
        label={t("active.finishing")}
        variant="secondary"
        isLoading
        onPress={closeDialog}
      />
    );
  }

  return (
    <>
      <ActionButton
        label={t(`${action}.action`)}
        icon={action === "stop" ? "square" : "x"}
        variant={action === "stop" ? "danger" : "secondary"}
        disabledReason={isOnline ? undefined : t("stop.offline")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t(stop.error ? `${action}.failedTitle` : `${action}.title`)}
        message={t(stop.error ? "stop.failedMessage" : `${action}.message`)}
        confirmLabel={t(`${action}.action`)}
        cancelLabel={t(`${action}.decline`)}
        isLoading={stop.isPending}
        error={stop.error}
        onConfirm={() =>
          stop.mutate({ path: { id: session.id } }, { onSuccess: closeDialog })
        }
        onCancel={closeDialog}
      />
    </>
  );
}

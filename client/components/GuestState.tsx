import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { StateMessage } from "@/components/StateMessage";
import { useSignInGate } from "@/hooks/useSignInGate";

interface GuestStateProps {
  icon: IconName;
  title: string;
  message: string;
}

export function GuestState(props: GuestStateProps) {
  const { t } = useTranslation();
  const runSignedIn = useSignInGate();

  return (
    <StateMessage
      {...props}
      actionLabel={t("actions.signIn")}
      actionIcon="log-in"
      onAction={() => runSignedIn()}
    />
  );
}

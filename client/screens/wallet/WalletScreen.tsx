import { useTranslation } from "react-i18next";

import { GuestState } from "@/components/GuestState";
import { ScreenLayout } from "@/components/ScreenLayout";

export default function WalletScreen() {
  const { t } = useTranslation(["wallet", "common"]);

  return (
    <ScreenLayout title={t("common:tabs.wallet")}>
      <GuestState
        icon="credit-card"
        title={t("guest.title")}
        message={t("guest.message")}
      />
    </ScreenLayout>
  );
}

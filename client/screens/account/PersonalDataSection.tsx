import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useAppTheme } from "@/context/ThemeContext";
import { useRequestDeletion, useShareAccountData } from "@/hooks/useAccount";
import { useOfflineReason } from "@/hooks/useOfflineReason";

export function PersonalDataSection() {
  const { t } = useTranslation("account");
  const { colors } = useAppTheme();
  const offlineReason = useOfflineReason();

  const share = useShareAccountData();
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    requestDeletion.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <RowGroup title={t("data.title")}>
        <ListRow
          icon="download"
          tone="info"
          title={t("data.export")}
          subtitle={offlineReason}
          disabled={offlineReason !== undefined || share.isPending}
          trailing={
            share.isPending ? (
              <ActivityIndicator color={colors.accent} />
            ) : undefined
          }
          onPress={share.mutate}
        />

        <ListRow
          icon="trash-2"
          tone="danger"
          isDestructive
          title={t("deletion.action")}
          subtitle={offlineReason}
          disabled={offlineReason !== undefined}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmLabel={t("deletion.action")}
        isLoading={requestDeletion.isPending}
        error={requestDeletion.error}
        onConfirm={() => requestDeletion.mutate({})}
        onCancel={closeDialog}
      />
    </>
  );
}

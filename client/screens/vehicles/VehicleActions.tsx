import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Vehicle } from "@/api/generated";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ErrorBanner } from "@/components/ErrorBanner";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useToast } from "@/context/ToastContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import {
  type useDeleteVehicle,
  useSetDefaultVehicle,
} from "@/hooks/useVehicles";

interface VehicleActionsProps {
  vehicle: Vehicle;
  deletion: ReturnType<typeof useDeleteVehicle>;
}

/** Makes a saved vehicle the default, or deletes it. */
export function VehicleActions({ vehicle, deletion }: VehicleActionsProps) {
  const { t } = useTranslation("vehicles");
  const isOnline = useIsOnline();
  const showToast = useToast();
  const setDefault = useSetDefaultVehicle();
  const [isConfirming, setIsConfirming] = useState(false);
  const path = { id: vehicle.id };

  return (
    <>
      <RowGroup>
        {vehicle.isDefault ? (
          <ListRow icon="check" title={t("form.isDefault")} />
        ) : (
          <ListRow
            icon="star"
            title={t("form.makeDefault")}
            trailing={null}
            disabled={!isOnline || setDefault.isPending}
            onPress={() => setDefault.mutate({ path })}
          />
        )}
        <ListRow
          icon="trash-2"
          tone="danger"
          isDestructive
          title={t("form.delete")}
          trailing={null}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ErrorBanner error={setDefault.error} />
      <ConfirmDialog
        visible={isConfirming && !deletion.isSuccess}
        title={t("form.deleteTitle", { model: vehicle.model })}
        message={t("form.deleteMessage")}
        confirmLabel={t("form.deleteConfirm")}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate(
            { path },
            { onSuccess: () => showToast(t("form.deleted")) },
          )
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getErrorMessage } from "@/api/errors";
import type { AlertSettings } from "@/api/generated";
import {
  getAlertSettingsOptions,
  updateAlertSettingsMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useToast } from "@/context/ToastContext";
import { storeQueryData } from "@/lib/queryCache";

interface AlertSettingsUpdate {
  /** The settings that are being saved, to show in place of the stored ones. */
  pendingSettings: AlertSettings | undefined;
  saveSettings: (settings: AlertSettings) => void;
}

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const { isSignedIn } = useAuth();
  return useQuery({ ...getAlertSettingsOptions(), enabled: isSignedIn });
}

export function useUpdateAlertSettings(): AlertSettingsUpdate {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const mutation = useMutation({
    ...updateAlertSettingsMutation(),
    // Quick changes must reach the server in order.
    scope: { id: "alertSettings" },
    onSuccess: (settings) =>
      storeQueryData(queryClient, getAlertSettingsOptions().queryKey, settings),
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });

  return {
    pendingSettings: mutation.isPending ? mutation.variables.body : undefined,
    saveSettings: (body) => mutation.mutate({ body }),
  };
}

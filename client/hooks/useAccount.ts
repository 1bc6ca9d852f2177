import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { exportAccountData, type User } from "@/api/generated";
import {
  cancelAccountDeletionMutation,
  getAccountOptions,
  getAccountQueryKey,
  logOutMutation,
  requestAccountDeletionMutation,
  updateAccountMutation,
  verifyEmailMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useShareDownload } from "@/hooks/useShareDownload";
import { patchQueryData, storeQueryData } from "@/lib/queryCache";

export function useAccount() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...getAccountOptions(), enabled: isSignedIn });
}

function useStoreUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return (user) => storeQueryData(queryClient, getAccountQueryKey(), user);
}

export function useUpdateAccount() {
  return useMutation({ ...updateAccountMutation(), onSuccess: useStoreUser() });
}

export function useVerifyEmail() {
  return useMutation({ ...verifyEmailMutation(), onSuccess: useStoreUser() });
}

/** Revokes the token on the server. The device forgets it even if the server is unreachable. */
export function useSignOut() {
  const { authStore } = useRuntime();
  return useMutation({
    ...logOutMutation(),
    onSettled: () => authStore.signOut("requested"),
  });
}

export function useShareAccountData() {
  return useShareDownload(
    { fileName: "ohmward-data.json", mimeType: "application/json" },
    (options) => exportAccountData(options),
  );
}

/** The server revokes every token, so the device signs out too. */
export function useRequestDeletion() {
  const { t } = useTranslation("account");
  const { formatDate } = useFormatter();
  const { authStore } = useRuntime();
  const showToast = useToast();

  return useMutation({
    ...requestAccountDeletionMutation(),
    async onSuccess({ deletesAt }) {
      showToast(
        t("deletion.scheduled", { date: formatDate(deletesAt) }),
        "info",
      );
      await authStore.signOut("requested");
    },
  });
}

export function useCancelDeletion() {
  const queryClient = useQueryClient();
  return useMutation({
    ...cancelAccountDeletionMutation(),
    onSuccess: () =>
      patchQueryData<User>(queryClient, getAccountQueryKey(), (user) => ({
        ...user,
        deletionRequestedAt: null,
        deletesAt: null,
      })),
  });
}

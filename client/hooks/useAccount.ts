import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  getAccountOptions,
  getAccountQueryKey,
  logOutMutation,
  updateAccountMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useRuntime } from "@/context/RuntimeContext";

export function useAccount() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...getAccountOptions(), enabled: isSignedIn });
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateAccountMutation(),
    onSuccess: (user) => queryClient.setQueryData(getAccountQueryKey(), user),
  });
}

/** Revokes the token on the server. The device forgets it even if the server is unreachable. */
export function useSignOut() {
  const { authStore } = useRuntime();
  return useMutation({
    ...logOutMutation(),
    onSettled: () => authStore.signOut("requested"),
  });
}

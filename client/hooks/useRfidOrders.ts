import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  activateRfidTokenMutation,
  blockRfidTokenMutation,
  createRfidOrderMutation,
  listRfidOrdersOptions,
  listRfidOrdersQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";

export function useRfidOrders() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listRfidOrdersOptions(), enabled: isSignedIn });
}

function useRefreshOrders(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: listRfidOrdersQueryKey() });
}

export function useCreateRfidOrder() {
  return useMutation({
    ...createRfidOrderMutation(),
    onSuccess: useRefreshOrders(),
  });
}

export function useActivateRfidToken() {
  return useMutation({
    ...activateRfidTokenMutation(),
    onSuccess: useRefreshOrders(),
  });
}

export function useBlockRfidToken() {
  return useMutation({
    ...blockRfidTokenMutation(),
    onSuccess: useRefreshOrders(),
  });
}

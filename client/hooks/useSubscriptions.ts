import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  cancelSubscriptionMutation,
  createSubscriptionMutation,
  listSubscriptionPlansOptions,
  listSubscriptionsOptions,
  listSubscriptionsQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";

export function useSubscriptions() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listSubscriptionsOptions(), enabled: isSignedIn });
}

export function useSubscriptionPlans() {
  return useQuery(listSubscriptionPlansOptions());
}

export function useSubscribe(onSubscribed?: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    ...createSubscriptionMutation(),
    onSuccess: onSubscribed,
    // A request that timed out may have succeeded, and a subscription changes every shown price.
    onSettled: () => {
      void queryClient.invalidateQueries();
      return queryClient.refetchQueries(
        { queryKey: listSubscriptionsQueryKey() },
        { cancelRefetch: false },
      );
    },
  });
}

export function useCancelSubscription() {
  const queryClient = useQueryClient();
  return useMutation({
    ...cancelSubscriptionMutation(),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listSubscriptionsQueryKey() }),
  });
}

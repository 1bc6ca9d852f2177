import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { type CardSetup, createCardSetup, getCardSetup } from "@/api/generated";
import {
  deletePaymentMethodMutation,
  listPaymentMethodsOptions,
  listPaymentMethodsQueryKey,
  setDefaultPaymentMethodMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { storeQueryData } from "@/lib/queryCache";

const SETUP_POLL_COUNT = 5;
const SETUP_POLL_INTERVAL_MS = 1000;

export function usePaymentMethods() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listPaymentMethodsOptions(), enabled: isSignedIn });
}

/** The processor can redirect shortly before it has stored the card. */
async function pollCardSetup(
  id: string,
  remainingPollCount: number,
): Promise<CardSetup> {
  const { data: setup } = await getCardSetup({
    path: { id },
    throwOnError: true,
  });
  if (setup.status !== "pending" || remainingPollCount === 0) return setup;
  await new Promise((resolve) => setTimeout(resolve, SETUP_POLL_INTERVAL_MS));
  return pollCardSetup(id, remainingPollCount - 1);
}

interface AddCardAction {
  /** Opens the processor's page. `onAdded` runs once the new card is in the list. */
  addCard: (onAdded?: (paymentMethodId: string) => void) => void;
  isAddingCard: boolean;
}

export function useAddCard(): AddCardAction {
  const { t } = useTranslation("wallet");
  const { browser } = usePlatform();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { data: link } = await createCardSetup({
        body: { returnUrl: browser.returnUrl },
        throwOnError: true,
      });
      const hasReturned = (await browser.openHostedPage(link.url)) !== null;
      const setup = await pollCardSetup(
        link.id,
        hasReturned ? SETUP_POLL_COUNT : 0,
      );
      await queryClient.invalidateQueries({
        queryKey: listPaymentMethodsQueryKey(),
      });
      return { ...setup, hasReturned };
    },
    onSuccess({ status, hasReturned }) {
      if (status === "succeeded") showToast(t("cards.added"));
      else if (status === "failed") showToast(t("cards.refused"), "danger");
      else if (hasReturned) showToast(t("cards.pending"), "info");
    },
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });

  return {
    isAddingCard: isPending,
    addCard: (onAdded) =>
      mutate(undefined, {
        onSuccess: ({ paymentMethodId }) =>
          paymentMethodId && onAdded?.(paymentMethodId),
      }),
  };
}

export function useSetDefaultCard() {
  const queryClient = useQueryClient();
  return useMutation({
    ...setDefaultPaymentMethodMutation(),
    onSuccess: (cards) =>
      storeQueryData(queryClient, listPaymentMethodsQueryKey(), cards),
  });
}

export function useRemoveCard() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deletePaymentMethodMutation(),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listPaymentMethodsQueryKey() }),
  });
}

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { exportReceipts, getReceiptPdf } from "@/api/generated";
import {
  getWalletSummaryOptions,
  payBalanceMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useShareDownload } from "@/hooks/useShareDownload";
import { refreshSessions } from "@/lib/sessionCache";

const PENDING_PAYMENT_POLL_INTERVAL_MS = 5000;

export function useWalletSummary() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return useQuery({
    ...getWalletSummaryOptions({ query: { timeZone } }),
    refetchInterval: ({ state }) =>
      state.data?.balance.isPaymentPending
        ? PENDING_PAYMENT_POLL_INTERVAL_MS
        : false,
  });
}

export function usePayBalance() {
  const queryClient = useQueryClient();
  return useMutation({
    ...payBalanceMutation(),
    onSettled: () => refreshSessions(queryClient),
  });
}

export function useShareReceipt(sessionId: string, receiptNumber: string) {
  return useShareDownload(
    {
      fileName: `ohmward-receipt-${receiptNumber}.pdf`,
      mimeType: "application/pdf",
    },
    (options) => getReceiptPdf({ ...options, path: { id: sessionId } }),
  );
}

export function useShareHistory() {
  return useShareDownload(
    { fileName: "ohmward-charges.csv", mimeType: "text/csv" },
    (options) => exportReceipts(options),
  );
}

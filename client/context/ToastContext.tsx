import { createContext, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { Toast, type ToastContent } from "@/components/Toast";
import { useRequiredContext } from "@/hooks/useRequiredContext";

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string, tone?: ToastContent["tone"]) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext
      value={(message, tone = "accent") => setToast({ message, tone })}
    >
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Returns a function that shows a short message above every screen. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastProvider");
}

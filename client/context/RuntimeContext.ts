import { createContext } from "react";

import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { Runtime } from "@/lib/runtime";
import type { PlatformServices } from "@/platform/types";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, "RuntimeContext");
}

export function usePlatform(): PlatformServices {
  return useRuntime().services;
}

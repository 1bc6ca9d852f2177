import { useQuery } from "@tanstack/react-query";

import { getAppConfigOptions } from "@/api/generated/@tanstack/react-query.gen";

const CONFIG_STALE_TIME_MS = 60 * 60 * 1000;

export function useAppConfig() {
  return useQuery({
    ...getAppConfigOptions(),
    staleTime: CONFIG_STALE_TIME_MS,
  });
}

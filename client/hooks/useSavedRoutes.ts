import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  deleteSavedRouteMutation,
  listSavedRoutesOptions,
  listSavedRoutesQueryKey,
  saveRouteMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";

export function useSavedRoutes() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listSavedRoutesOptions(), enabled: isSignedIn });
}

function useRefreshSavedRoutes(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: listSavedRoutesQueryKey() });
}

export function useSaveRoute() {
  return useMutation({
    ...saveRouteMutation(),
    onSuccess: useRefreshSavedRoutes(),
  });
}

export function useDeleteSavedRoute() {
  return useMutation({
    ...deleteSavedRouteMutation(),
    onSuccess: useRefreshSavedRoutes(),
  });
}

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  createVehicle,
  updateVehicle,
  type Vehicle,
  type VehicleRequest,
} from "@/api/generated";
import {
  deleteVehicleMutation,
  listVehiclesOptions,
  listVehiclesQueryKey,
  setDefaultVehicleMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";

export function useVehicles() {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listVehiclesOptions(), enabled: isSignedIn });
}

/** Undefined for a guest, while loading, and for a driver without a vehicle. */
export function useDefaultVehicle(): Vehicle | undefined {
  return useVehicles().data?.find((vehicle) => vehicle.isDefault);
}

function useRefreshVehicles(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: listVehiclesQueryKey() });
}

/** Updates the vehicle with `id`, or adds one when `id` is undefined. */
export function useSaveVehicle(id: string | undefined) {
  return useMutation({
    mutationFn: (body: VehicleRequest) =>
      id === undefined
        ? createVehicle({ body, throwOnError: true })
        : updateVehicle({ body, path: { id }, throwOnError: true }),
    onSuccess: useRefreshVehicles(),
  });
}

export function useSetDefaultVehicle() {
  return useMutation({
    ...setDefaultVehicleMutation(),
    onSuccess: useRefreshVehicles(),
  });
}

export function useDeleteVehicle() {
  return useMutation({
    ...deleteVehicleMutation(),
    onSuccess: useRefreshVehicles(),
  });
}

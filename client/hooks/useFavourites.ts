import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getErrorMessage } from "@/api/errors";
import { addFavourite, type Favourite, removeFavourite } from "@/api/generated";
import {
  listFavouritesOptions,
  listFavouritesQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useToast } from "@/context/ToastContext";
import { useSignInGate } from "@/hooks/useSignInGate";
import { reloadQueries } from "@/lib/queryCache";

interface FavouriteControl {
  isFavourite: boolean;
  /** Asks a guest to sign in first. */
  toggleFavourite: () => void;
}

export function useFavourites(): UseQueryResult<Favourite[]> {
  const { isSignedIn } = useAuth();
  return useQuery({ ...listFavouritesOptions(), enabled: isSignedIn });
}

export function useFavourite(stationId: string): FavouriteControl {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const runSignedIn = useSignInGate();
  const favourites = useFavourites();
  const mutation = useMutation({
    // Quick taps must reach the server in order.
    scope: { id: `favourite-${stationId}` },
    mutationFn: async (isFavourite: boolean) => {
      await (isFavourite ? addFavourite : removeFavourite)({
        path: { stationId },
        throwOnError: true,
      });
    },
    onSuccess: () => reloadQueries(queryClient, listFavouritesQueryKey()),
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });
  const isFavourite = mutation.isPending
    ? mutation.variables
    : (favourites.data?.some(({ id }) => id === stationId) ?? false);

  return {
    isFavourite,
    toggleFavourite: () => runSignedIn(() => mutation.mutate(!isFavourite)),
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ZodType } from "zod";

import { getErrorMessage } from "@/api/errors";
import { useToast } from "@/context/ToastContext";
import { readStoredValue } from "@/lib/storage";

type StoredValue<Value> = [
  value: Value,
  setValue: (value: Value) => void,
  isLoaded: boolean,
];

/**
 * Keeps a JSON value on the device until sign-out, shared by all callers with the same `key`.
 * Returns `fallback` while loading, and when the stored value is missing or fails `schema`.
 */
export function useStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
  fallback: Value,
): StoredValue<Value> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = ["storedValue", key];
  const query = useQuery({
    queryKey,
    queryFn: async () => ({ value: await readStoredValue(key, schema) }),
    staleTime: "static",
    networkMode: "always",
    meta: { persist: false },
  });
  const { mutate: writeValue } = useMutation({
    mutationFn: (value: Value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)),
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });

  function setValue(value: Value) {
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData(queryKey, { value });
    writeValue(value);
  }

  return [query.data?.value ?? fallback, setValue, !query.isPending];
}

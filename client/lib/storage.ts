import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

export const PREFERENCES_KEY = "preferences";
export const SUPPORT_PHONE_KEY = "supportPhone";

const KEYS_KEPT_ON_SIGN_OUT = [PREFERENCES_KEY, SUPPORT_PHONE_KEY];

/** Returns the JSON value at `key`, or undefined if it is missing or fails `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
}

export async function clearPersonalStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => !KEYS_KEPT_ON_SIGN_OUT.includes(key)),
  );
}

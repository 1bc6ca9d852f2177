import type { TFunction } from "i18next";

export type WalletStackParamList = { History: undefined };

export function renderWalletScreens(_t: TFunction) {
  return null;
}

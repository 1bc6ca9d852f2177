import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AccountStackParamList } from "@/navigation/accountScreens";
import type { ChargingStackParamList } from "@/navigation/chargingScreens";
import type { MapStackParamList } from "@/navigation/mapScreens";
import type { TripStackParamList } from "@/navigation/tripScreens";
import type { WalletStackParamList } from "@/navigation/walletScreens";

export type TabParamList = {
  Trip: undefined;
  Favourites: undefined;
  Map: { stationId?: string; chargePointId?: string } | undefined;
  /** With `connectorId`, the driver came to add a first card, and then returns to Start charge. */
  Wallet: { connectorId?: string } | undefined;
  Account: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountStackParamList &
  ChargingStackParamList &
  MapStackParamList &
  TripStackParamList &
  WalletStackParamList;

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends StackParamList {}
  }
}

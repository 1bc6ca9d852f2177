import { StackActions, useNavigation } from "@react-navigation/native";

/** Returns a function that closes the screens above the tabs and shows Wallet. */
export function useOpenWallet(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Wallet" }));
}

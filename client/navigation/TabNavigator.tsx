import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { TabBar } from "@/navigation/TabBar";
import type { TabParamList } from "@/navigation/types";
import AccountScreen from "@/screens/account/AccountScreen";
import FavouritesScreen from "@/screens/favourites/FavouritesScreen";
import MapScreen from "@/screens/map/MapScreen";
import TripScreen from "@/screens/trip/TripScreen";
import WalletScreen from "@/screens/wallet/WalletScreen";

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Map"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Trip" component={TripScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

import type { LinkingOptions } from "@react-navigation/native";

import { LINK_PREFIX } from "@/constants/links";
import type { StackParamList } from "@/navigation/types";
import type { LinkService } from "@/platform/types";

export function createLinking(
  links: LinkService,
): LinkingOptions<StackParamList> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Trip: "trip",
            Favourites: "favourites",
            Map: "stations/:stationId?",
            Wallet: "wallet",
            Account: "account",
          },
        },
        StartCharge: "connectors/:connectorId",
        ActiveCharging: "sessions/:sessionId",
      },
    },
  };
}

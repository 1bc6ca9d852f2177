import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { Dimensions } from "react-native";

import { resetApi } from "./api";
import { resetNetwork } from "./network";
import { resetSockets } from "./socket";
import { wrapTimersInAct } from "./timers";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "@react-native-community/netinfo",
  () => jest.requireActual("./network").netInfo,
);
jest.mock("socket.io-client", () => ({
  io: jest.requireActual("./socket").createSocket,
}));
jest.mock("expo-localization", () => {
  const getLocales = () => [
    { languageTag: "en-GB", languageCode: "en", regionCode: "GB" },
  ];
  return { getLocales, useLocales: getLocales };
});
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}));
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// FlashList's own jestSetup replaces FlashList with an undefined export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// The test renderer has no native views, so the bottom sheet warns about each scrollable.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!")
    warn(message, ...details);
};

// The preset's window has a font scale of 2, which selects the layouts for large text.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

wrapTimersInAct();

beforeEach(async () => {
  resetApi();
  resetNetwork();
  resetSockets();
  await AsyncStorage.clear();
});

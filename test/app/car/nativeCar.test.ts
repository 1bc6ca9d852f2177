import { setImmediate } from "node:timers/promises";

import { focusManager } from "@tanstack/react-query";
import { Platform } from "react-native";

import { nativeCar, observePhoneScene } from "@/platform/car/nativeCar";

const mockListeners = {};
const mockCalls = [];
const mockConfigs = [];
const mockOpenUrl = jest.fn();

jest.mock("expo", () => ({
  requireNativeModule: (name) =>
    ({ CarHandoff: { openUrl: mockOpenUrl } })[name],
}));

jest.mock("@iternio/react-native-auto-play", () => {
  class Template {
    constructor(config) {
      mockConfigs.push(config);
      const methods =
        "setRootTemplate push popTo updateSections updateItems".split(" ");
      for (const method of methods) {
        this[method] = async () =>
          mockCalls.push(`${method} ${config.title.text}`);
      }
    }
  }
  const addListener = (name, listener) => {
    mockListeners[name] = listener;
    return () => undefined;
  };
  return {
    AutoPlayModules: { App: "main" },
    HybridAutoPlay: { addListener, addListenerRenderState: addListener },
    ListTemplate: class extends Template {},
    InformationTemplate: class extends Template {},
  };
});

const LIST = { kind: "list", title: "Nearby", rows: [{ title: "A" }] };
const DETAIL = {
  kind: "information",
  title: "Station",
  rows: [{ title: "Status" }],
  actions: [{ label: "Navigate", command: { type: "navigate" } }],
};

async function connectAndShow(...stacks) {
  const onCommand = jest.fn();
  const onDisconnect = jest.fn();
  let display;
  mockCalls.length = 0;
  nativeCar.addConnectionListener((connectedDisplay) => {
    display = connectedDisplay;
    return onDisconnect;
  });
  mockListeners.didConnect();
  display.addCommandListener(onCommand);
  for (const stack of stacks) {
    display.showTemplates(stack);
    await setImmediate();
  }
  return { display, onCommand, onDisconnect };
}

test("the first template becomes the root and the next is pushed", async () => {
  await connectAndShow([LIST, DETAIL]);

  expect(mockCalls).toEqual(["setRootTemplate Nearby", "push Station"]);
});

test("only a template whose rows changed is updated", async () => {
  await connectAndShow([LIST, DETAIL], [{ ...LIST, rows: [] }, DETAIL]);

  expect(mockCalls.slice(2)).toEqual(["updateSections Nearby"]);
});

test("a shorter stack pops to its last template", async () => {
  await connectAndShow([LIST, DETAIL], [LIST]);

  expect(mockCalls.slice(2)).toEqual(["popTo Nearby"]);
});

test("a template whose actions changed is replaced", async () => {
  const actions = [{ label: "Done", command: { type: "back" } }];

  await connectAndShow([LIST, DETAIL], [LIST, { ...DETAIL, actions }]);

  expect(mockCalls.slice(2)).toEqual(["popTo Nearby", "push Station"]);
});

test("a button sends its command", async () => {
  const { onCommand } = await connectAndShow([LIST, DETAIL]);

  mockConfigs.at(-1).actions[Platform.OS][0].onPress();

  expect(onCommand).toHaveBeenCalledWith({ type: "navigate" });
});

test("a URL goes to the hand-off module", async () => {
  const { display } = await connectAndShow([LIST]);

  await display.openUrl("geo:50,8");

  expect(mockOpenUrl).toHaveBeenCalledWith("geo:50,8");
});

test("a disconnection is passed on", async () => {
  const { onDisconnect } = await connectAndShow([LIST]);

  mockListeners.didDisconnect();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("the phone's scene sets the query focus on iOS only", () => {
  focusManager.setFocused(true);
  observePhoneScene();

  mockListeners.main?.("didDisappear");

  expect(focusManager.isFocused()).toBe(Platform.OS !== "ios");
});

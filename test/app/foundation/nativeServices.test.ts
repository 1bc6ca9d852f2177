import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { openAuthSessionAsync } from "expo-web-browser";

import { nativeBrowser } from "@/platform/browser";
import { nativeFiles } from "@/platform/files";
import { nativeLinks } from "@/platform/links";
import { nativeSecureStorage } from "@/platform/secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ addEventListener: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...segments) => ({
    uri: segments.join("/"),
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test("stores secrets so that they can be read while the phone is locked", async () => {
  await nativeSecureStorage.setItem("sessionToken", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "sessionToken",
    "secret",
    {
      keychainAccessible: "afterFirstUnlock",
    },
  );
});

test("writes a shared file to the cache and opens the share sheet", async () => {
  await nativeFiles.shareFile({
    fileName: "history.csv",
    mimeType: "text/csv",
    contents: "a,b",
  });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith("a,b");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/shared/history.csv", {
    mimeType: "text/csv",
  });
});

test.each([
  [
    { type: "success", url: "ohmward://return?code=1" },
    "ohmward://return?code=1",
  ],
  [{ type: "cancel" }, null],
])("reports the browser result %j as %s", async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(
    await nativeBrowser.openHostedPage("https://cards.example.com/setup"),
  ).toBe(expected);
});

test("opens a sign-in page with the browser's cookies", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

  await nativeBrowser.openSignInPage("https://id.example.com/auth");

  expect(openAuthSessionAsync.mock.lastCall[2]).toEqual({
    preferEphemeralSession: false,
  });
});

test("passes incoming links to the listener", () => {
  const listener = jest.fn();
  nativeLinks.subscribe(listener);
  const [, handleEvent] = Linking.addEventListener.mock.calls[0];

  handleEvent({ url: "ohmward://wallet" });

  expect(listener).toHaveBeenCalledWith("ohmward://wallet");
});

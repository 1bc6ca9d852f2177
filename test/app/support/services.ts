import { createFakeMapServices } from "../map/services";

export function createFakeSecureStorage(
  initialItems: Record<string, string> = {},
) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(
      async (key: string, value: string) => void items.set(key, value),
    ),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

export function createFakeServices({
  token,
  link,
}: {
  token?: string;
  link?: string;
}) {
  return {
    ...createFakeMapServices(),
    appearance: { setTheme: jest.fn() },
    secureStorage: createFakeSecureStorage(
      token ? { sessionToken: token } : {},
    ),
    files: {
      shareFile: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    driving: {
      startTracking: jest.fn(async () => jest.fn(async () => undefined)),
      speak: jest.fn(),
      stopSpeaking: jest.fn(),
    },
    browser: {
      returnUrl: "ohmward://return",
      openHostedPage: jest.fn(async () => "ohmward://return"),
      openSignInPage: jest.fn(async () => "ohmward://return"),
    },
    links: {
      canOpenUrl: jest.fn(async () => true),
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      getInitialUrl: jest.fn(async () => link ?? null),
      subscribe: jest.fn(() => () => undefined),
    },
  };
}

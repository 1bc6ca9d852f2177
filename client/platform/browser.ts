import { openAuthSessionAsync } from "expo-web-browser";

import { LINK_PREFIX } from "@/constants/links";
import type { BrowserService } from "@/platform/types";

const RETURN_URL = `${LINK_PREFIX}return`;

async function openPage(
  url: string,
  preferEphemeralSession: boolean,
): Promise<string | null> {
  const result = await openAuthSessionAsync(url, RETURN_URL, {
    preferEphemeralSession,
  });
  return result.type === "success" ? result.url : null;
}

export const nativeBrowser: BrowserService = {
  returnUrl: RETURN_URL,
  // An ephemeral session shares no cookies with Safari, so iOS asks for no consent.
  openHostedPage: (url) => openPage(url, true),
  openSignInPage: (url) => openPage(url, false),
};

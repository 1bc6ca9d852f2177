import { openAuthSessionAsync } from "expo-web-browser";

import { LINK_PREFIX } from "@/constants/links";
import type { BrowserService } from "@/platform/types";

const RETURN_URL = `${LINK_PREFIX}return`;

export const nativeBrowser: BrowserService = {
  returnUrl: RETURN_URL,
  async openHostedPage(url) {
    // An ephemeral session shares no cookies with Safari, so iOS asks for no consent.
    const result = await openAuthSessionAsync(url, RETURN_URL, {
      preferEphemeralSession: true,
    });
    return result.type === "success" ? result.url : null;
  },
};

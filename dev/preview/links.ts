import { LINK_PREFIX } from "@/constants/links";
import type { LinkService } from "@/platform/types";

declare global {
  interface Window {
    /** The URLs that a phone would have handed to other apps. */
    openedUrls?: string[];
  }
}

async function recordUrl(url: string): Promise<void> {
  window.openedUrls = [...(window.openedUrls ?? []), url];
  console.info(`A phone would open ${url}`);
}

export const previewLinks: LinkService = {
  canOpenUrl: async () => true,
  openUrl: recordUrl,
  openSettings: () => recordUrl("app-settings:"),
  getInitialUrl: async () => null,
  subscribe: () => () => undefined,
};

/**
 * In a browser, React Navigation reads the launch link from the address and then mirrors each
 * screen into the history. This supplies `link` as that address, and afterwards keeps the page's
 * own address, so that a reload acts as a restart of the app.
 */
export function launchWithLink(link: string | null): void {
  const { history, location } = window;
  const pageUrl = new URL(location.href);
  pageUrl.searchParams.delete("link");
  const replaceState = history.replaceState.bind(history);

  if (link) replaceState(null, "", link.replace(LINK_PREFIX, "/"));

  history.replaceState = (state) => replaceState(state, "", pageUrl);
  history.pushState = history.replaceState;
  history.go = () => undefined;
}

import type {
  BrowserService,
  FileService,
  SecureStorage,
} from "@/platform/types";

const POPUP_POLL_INTERVAL_MS = 100;

/** Uses session storage, which survives a reload and is apart from the app's other storage. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** Downloads the file. */
export const previewFiles: FileService = {
  async shareFile({ fileName, mimeType, contents }) {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
  },
  // A download leaves no copy with the page.
  deleteSharedFiles: async () => undefined,
};

/** Opens the page in a popup, which `return.html` closes. */
function openPopup(url: string): Promise<string | null> {
  return new Promise((resolve) => {
    localStorage.removeItem("hostedPageReturnUrl");
    const popup = window.open(url, "_blank", "width=390,height=720");
    const timer = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(timer);
      resolve(localStorage.getItem("hostedPageReturnUrl"));
    }, POPUP_POLL_INTERVAL_MS);
  });
}

export const previewBrowser: BrowserService = {
  returnUrl: `${window.location.origin}/return.html`,
  openHostedPage: openPopup,
  openSignInPage: openPopup,
};

import type { DrivingService } from "@/platform/driving/types";
import type { MapPlatformServices } from "@/platform/map/types";

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Opens the system's share sheet with the file. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
}

export interface BrowserService {
  /** The address to which a hosted page redirects when it is done. */
  returnUrl: string;
  /** Opens a web page. Resolves with the URL of its redirect to `returnUrl`, or null if it is closed. */
  openHostedPage: (url: string) => Promise<string | null>;
  /** Like `openHostedPage`, with the browser's cookies, so that an existing sign-in there counts. */
  openSignInPage: (url: string) => Promise<string | null>;
}

export interface LinkService {
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Opens `url` in the app that handles it. Rejects if there is none. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` for links that arrive while the app runs. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}

export interface AppearanceService {
  /** Sets the theme of what the system draws for the app, such as dialogs and the keyboard. */
  setTheme: (theme: "system" | "light" | "dark") => void;
}

/** Everything that only a phone provides. The entry point passes the implementations in. */
export interface PlatformServices extends MapPlatformServices {
  appearance: AppearanceService;
  secureStorage: SecureStorage;
  files: FileService;
  browser: BrowserService;
  links: LinkService;
  driving: DrivingService;
}

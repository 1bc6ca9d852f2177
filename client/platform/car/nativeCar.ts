// The library creates native objects on import, so only the phone's entry point may import this.
import {
  AutoPlayModules,
  HybridAutoPlay,
} from "@iternio/react-native-auto-play";
import { focusManager } from "@tanstack/react-query";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { reportError } from "@/lib/reportError";

import {
  createNativeTemplate,
  type NativeTemplate,
  updateNativeRows,
} from "./nativeTemplates";
import type { CarCommand, CarDisplay, CarService, CarTemplate } from "./types";

interface StackEntry {
  template: CarTemplate;
  native: NativeTemplate;
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A native template can change only its rows. Any other change needs a new one. */
function canUpdate(shown: CarTemplate, next: CarTemplate | undefined): boolean {
  return isEqual({ ...shown, rows: [] }, { ...next, rows: [] });
}

function createDisplay(): CarDisplay {
  const listeners: ((command: CarCommand) => void)[] = [];
  const stack: StackEntry[] = [];
  let latestTemplates: CarTemplate[] = [];
  let queue = Promise.resolve();

  function sendCommand(command: CarCommand): void {
    listeners.forEach((listener) => listener(command));
  }

  async function synchronizeStack(templates: CarTemplate[]): Promise<void> {
    const staleIndex = stack.findIndex(
      ({ template }, index) => !canUpdate(template, templates[index]),
    );
    if (staleIndex >= 0) {
      await stack[staleIndex - 1]?.native.popTo();
      stack.length = staleIndex;
    }

    for (const [index, template] of templates.entries()) {
      const entry = stack[index];
      if (!entry) {
        const isRoot = index === 0;
        const native = createNativeTemplate(template, isRoot, sendCommand);
        await (isRoot ? native.setRootTemplate() : native.push());
        stack.push({ template, native });
      } else if (!isEqual(entry.template.rows, template.rows)) {
        await updateNativeRows(entry.native, template, sendCommand);
        entry.template = template;
      }
    }
  }

  // The native stack is unknown after a failure, so the next change rebuilds it from the root.
  function handleError(error: unknown): void {
    stack.length = 0;
    reportError(error);
  }

  return {
    showTemplates(templates) {
      latestTemplates = templates;
      // Native transitions must not overlap.
      queue = queue
        .then(() => synchronizeStack(latestTemplates))
        .catch(handleError);
    },
    addCommandListener: (listener) => void listeners.push(listener),
    // The library cannot open another app, so `modules/car-handoff` does.
    openUrl: (url) =>
      requireNativeModule<Pick<CarDisplay, "openUrl">>("CarHandoff").openUrl(
        url,
      ),
  };
}

export const nativeCar: CarService = {
  addConnectionListener(onConnect) {
    let onDisconnect: (() => void) | undefined;
    // Also called at once if the car launched the app and is connected already.
    HybridAutoPlay.addListener("didConnect", () => {
      onDisconnect?.();
      onDisconnect = onConnect(createDisplay());
    });
    HybridAutoPlay.addListener("didDisconnect", () => {
      onDisconnect?.();
      onDisconnect = undefined;
    });
  },
};

/** With scenes, `AppState` on iOS does not tell whether the phone's window is visible. */
export function observePhoneScene(): void {
  if (Platform.OS !== "ios") return;
  focusManager.setEventListener((setFocused) =>
    HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, (state) =>
      setFocused(state === "didAppear"),
    ),
  );
}

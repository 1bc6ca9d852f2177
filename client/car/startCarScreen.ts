import { onlineManager } from "@tanstack/react-query";

import { createCommandHandler } from "@/car/commands";
import { createSessionFeed } from "@/car/sessionFeed";
import { type CarState, createCarStore } from "@/car/state";
import { createStationFeed } from "@/car/stationFeed";
import { createTemplates } from "@/car/templates";
import { loadLanguage } from "@/car/texts";
import { i18n } from "@/lib/i18n";
import { reportError } from "@/lib/reportError";
import type { Runtime } from "@/lib/runtime";
import type { CarDisplay, CarService } from "@/platform/car/types";

/** Drives `display` until the returned function is called. */
function connectDisplay(runtime: Runtime, display: CarDisplay): () => void {
  let isConnected = true;

  function render(state: CarState): void {
    if (isConnected) display.showTemplates(createTemplates(state));
  }

  const store = createCarStore(onlineManager.isOnline(), render);
  const stationFeed = createStationFeed(runtime, store);
  const sessionFeed = createSessionFeed(runtime, store);
  const handleCommand = createCommandHandler(
    runtime,
    store,
    display,
    stationFeed,
  );

  function refresh(): void {
    if (!isConnected) return;
    render(store.getState());
    stationFeed.refresh();
    sessionFeed.refresh();
  }

  display.addCommandListener((command) => {
    if (command.type === "refresh") refresh();
    else handleCommand(command).catch(reportError);
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    store.update({ isOnline });
    refresh();
  });
  const handleLanguageChange = () => render(store.getState());
  i18n.on("languageChanged", handleLanguageChange);
  void loadLanguage().catch(reportError).then(refresh);

  return () => {
    isConnected = false;
    i18n.off("languageChanged", handleLanguageChange);
    unsubscribeFromNetwork();
    stationFeed.stop();
    sessionFeed.stop();
  };
}

/**
 * Serves each car that connects. It uses no React component, because a car can launch the app
 * without the phone's screens, and no timer, because iOS stops timers while the phone is locked.
 */
export function startCarScreen(runtime: Runtime, car: CarService): void {
  car.addConnectionListener((display) => connectDisplay(runtime, display));
}

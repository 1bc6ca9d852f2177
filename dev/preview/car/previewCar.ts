import type { CarCommand, CarService, CarTemplate } from "@/platform/car/types";

import { previewLinks } from "../links";

const templateListeners = new Set<() => void>();
const commandListeners = new Set<(command: CarCommand) => void>();
let templates: CarTemplate[] = [];

/** A car that is connected for as long as the page is open. */
export const previewCar: CarService = {
  addConnectionListener(onConnect) {
    onConnect({
      showTemplates(nextTemplates) {
        templates = nextTemplates;
        templateListeners.forEach((listener) => listener());
      },
      addCommandListener: (listener) => void commandListeners.add(listener),
      openUrl: previewLinks.openUrl,
    });
  },
};

export function getTemplates(): CarTemplate[] {
  return templates;
}

export function subscribeToTemplates(listener: () => void): () => void {
  templateListeners.add(listener);
  return () => templateListeners.delete(listener);
}

export function sendCommand(command: CarCommand): void {
  commandListeners.forEach((listener) => listener(command));
}

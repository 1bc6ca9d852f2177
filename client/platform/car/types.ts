import type { DisplayStatus } from "@/lib/availability";
import type { Coordinates } from "@/lib/geography";

/** What a press asks for. Commands are plain data, so that templates compare by value. */
export type CarCommand =
  | { type: "openStation"; stationId: string }
  | { type: "openConfirmation"; connectorId: string }
  | { type: "navigate"; destination: Coordinates }
  | { type: "choosePoint" }
  | { type: "startSession" }
  | { type: "openSession" }
  | { type: "openStopConfirmation" }
  | { type: "stopSession" }
  | { type: "refresh" }
  | { type: "back" };

export type CarIcon = DisplayStatus | "notice" | "warning" | "retry";

export interface CarRow {
  title: string;
  detail?: string;
  /** CarPlay shows it only in a list. */
  icon?: CarIcon;
}

export interface CarListRow extends CarRow {
  command?: CarCommand;
}

export interface CarAction {
  label: string;
  command: CarCommand;
  isPrimary?: boolean;
}

export interface CarListTemplate {
  kind: "list";
  title: string;
  rows: CarListRow[];
}

/** The tuples are the limits that CarPlay and Android Auto share. */
export interface CarInformationTemplate {
  kind: "information";
  title: string;
  rows: [CarRow, CarRow?, CarRow?, CarRow?];
  actions: [CarAction, CarAction?];
}

export type CarTemplate = CarListTemplate | CarInformationTemplate;

/** The screen of one connected car. */
export interface CarDisplay {
  /** Shows `templates` as the navigation stack, root first. All but the root get a back button. */
  showTemplates(templates: CarTemplate[]): void;
  addCommandListener(listener: (command: CarCommand) => void): void;
  /** Opens a navigation app's `url` on the car's screen. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
}

export interface CarService {
  /** Calls `onConnect` for each connection, and the function that it returns on disconnection. */
  addConnectionListener(onConnect: (display: CarDisplay) => () => void): void;
}

import {
  type DefaultRow,
  type HeaderActions,
  type InformationItems,
  InformationTemplate,
  ListTemplate,
  type TextButton,
  type TextRow,
} from "@iternio/react-native-auto-play";

import { palettes } from "@/constants/theme";

import { ROW_ICONS } from "./rowIcons";
import type {
  CarAction,
  CarCommand,
  CarInformationTemplate,
  CarListRow,
  CarRow,
  CarTemplate,
} from "./types";

type SendCommand = (command: CarCommand) => void;

export type NativeTemplate = ListTemplate | InformationTemplate;

function createTextRow({ title, detail, icon }: CarRow): TextRow {
  return {
    type: "text",
    title: { text: title },
    detailedText: detail === undefined ? undefined : { text: detail },
    image: icon && {
      type: "asset",
      image: ROW_ICONS[icon].image,
      color: {
        lightColor: palettes.light[ROW_ICONS[icon].colorName],
        darkColor: palettes.dark[ROW_ICONS[icon].colorName],
      },
    },
  };
}

function createListRow(
  { command, ...row }: CarListRow,
  sendCommand: SendCommand,
): TextRow | DefaultRow<ListTemplate> {
  if (!command) return createTextRow(row);
  return {
    ...createTextRow(row),
    type: "default",
    browsable: command.type !== "refresh",
    onPress: () => sendCommand(command),
  };
}

function createSection(rows: CarListRow[], sendCommand: SendCommand) {
  return {
    type: "default" as const,
    items: rows.map((row) => createListRow(row, sendCommand)),
  };
}

function createItems({ rows }: CarInformationTemplate): InformationItems {
  // `rows` has one to four rows, which `map` does not carry into the type.
  return rows
    .filter((row) => row !== undefined)
    .map(createTextRow) as InformationItems;
}

function createButtons(
  { actions: [first, second] }: CarInformationTemplate,
  sendCommand: SendCommand,
): [TextButton] | [TextButton, TextButton] {
  const createButton = (action: CarAction): TextButton => ({
    type: "text",
    title: action.label,
    style: action.isPrimary ? "confirm" : "normal",
    onPress: () => sendCommand(action.command),
  });
  return second
    ? [createButton(first), createButton(second)]
    : [createButton(first)];
}

/** The back button only sends a command, so the stack changes through the state alone. */
function createHeaderActions(
  isRoot: boolean,
  sendCommand: SendCommand,
): HeaderActions<unknown> {
  if (isRoot) return { android: { startHeaderAction: { type: "appIcon" } } };
  const backButton = {
    type: "back" as const,
    onPress: () => sendCommand({ type: "back" }),
  };
  return { android: { startHeaderAction: backButton }, ios: { backButton } };
}

export function createNativeTemplate(
  template: CarTemplate,
  isRoot: boolean,
  sendCommand: SendCommand,
): NativeTemplate {
  const header = {
    title: { text: template.title },
    headerActions: createHeaderActions(isRoot, sendCommand),
  };
  if (template.kind === "list") {
    return new ListTemplate({
      ...header,
      sections: createSection(template.rows, sendCommand),
    });
  }
  const buttons = createButtons(template, sendCommand);
  return new InformationTemplate({
    ...header,
    items: createItems(template),
    actions: { android: buttons, ios: buttons },
  });
}

export async function updateNativeRows(
  native: NativeTemplate,
  template: CarTemplate,
  sendCommand: SendCommand,
): Promise<void> {
  if (template.kind === "list" && native instanceof ListTemplate)
    await native.updateSections(createSection(template.rows, sendCommand));
  if (template.kind === "information" && native instanceof InformationTemplate)
    await native.updateItems(createItems(template));
}

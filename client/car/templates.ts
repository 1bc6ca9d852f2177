import { getErrorMessage } from "@/api/errors";
import {
  createConfirmationTemplate,
  createSessionTemplate,
  createStopConfirmationTemplate,
} from "@/car/chargingTemplates";
import type { CarState, CarView } from "@/car/state";
import {
  createNearbyTemplate,
  createPointsTemplate,
  createStationTemplate,
  createSummaryTemplate,
} from "@/car/stationTemplates";
import { t } from "@/car/texts";
import type { CarRow, CarTemplate } from "@/platform/car/types";

/** The library's own message template is a modal alert in CarPlay, outside the navigation stack. */
function createMessageTemplate(row: CarRow, title: string): CarTemplate {
  return {
    kind: "information",
    title,
    rows: [{ ...row, icon: "warning" }],
    actions: [{ label: t("common:actions.close"), command: { type: "back" } }],
  };
}

function createViewTemplate(
  view: CarView,
  { station, position, session, isSessionLive }: CarState,
  parentTitle: string,
): CarTemplate | undefined {
  switch (view.kind) {
    case "station":
      return station && createStationTemplate(station, position);
    case "stationSummary":
      return createSummaryTemplate(view.station);
    case "points":
      return station && createPointsTemplate(station, view.connectorTypes);
    case "confirmation":
      return createConfirmationTemplate(view);
    case "session":
      return session && createSessionTemplate(session, isSessionLive);
    case "stopConfirmation":
      return createStopConfirmationTemplate(parentTitle);
    case "message":
      return createMessageTemplate(
        {
          title: t(`messages.${view.message}.title`),
          detail: t(`messages.${view.message}.detail`),
        },
        parentTitle,
      );
    case "error":
      return createMessageTemplate(
        {
          title: t("errorTitle"),
          detail: getErrorMessage(view.error),
        },
        parentTitle,
      );
  }
}

/** Maps `state` to the navigation stack, root first. */
export function createTemplates(state: CarState): CarTemplate[] {
  let parent = createNearbyTemplate(state);
  const templates = [parent];
  for (const view of state.views) {
    const template = createViewTemplate(view, state, parent.title);
    if (!template) continue;
    templates.push(template);
    parent = template;
  }
  return templates;
}

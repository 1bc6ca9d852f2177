import { getErrorMessage } from "@/api/errors";
import {
  createConfirmationTemplate,
  createSessionTemplate,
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

function createMessageTemplate(row: CarRow): CarTemplate {
  return {
    kind: "information",
    title: t("common:appName"),
    rows: [row],
    actions: [{ label: t("common:actions.close"), command: { type: "back" } }],
  };
}

function createViewTemplate(
  view: CarView,
  { station, position, session, isSessionLive }: CarState,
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
    case "message":
      return createMessageTemplate({
        title: t(`messages.${view.message}.title`),
        detail: t(`messages.${view.message}.detail`),
      });
    case "error":
      return createMessageTemplate({
        title: t("errorTitle"),
        detail: getErrorMessage(view.error),
      });
  }
}

/** Maps `state` to the navigation stack, root first. */
export function createTemplates(state: CarState): CarTemplate[] {
  return [
    createNearbyTemplate(state),
    ...state.views.flatMap((view) => createViewTemplate(view, state) ?? []),
  ];
}

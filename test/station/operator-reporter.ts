import { postJson } from "../../dev/http";
import {
  supplySchema,
  type StationEvent,
} from "../../dev/operator/station-protocol";
import type { Reporter } from "./point";
import { settings } from "./settings";

/** Reports to the operator stand-in, which passes everything on over OCPI. */
export function createOperatorReporter(pointKey: string): Reporter {
  const pointUrl = `${settings.OPERATOR_URL}/stations/${pointKey}`;

  async function sendEvent(event: StationEvent): Promise<void> {
    await postJson(`${pointUrl}/events`, event);
  }

  return {
    reportStatus: (status) => sendEvent({ type: "status", status }),
    authorizeToken: async (uid) =>
      supplySchema
        .nullable()
        .parse(await postJson(`${pointUrl}/authorize`, { uid })),
    reportStart: async (_request, reading) => {
      await sendEvent({ type: "started", reading });
      return true;
    },
    reportMeter: (reading) => sendEvent({ type: "meter", reading }),
    reportEnd: (reading) => sendEvent({ type: "ended", reading }),
    reportOtherCar: () =>
      Promise.reject(new Error(`Point ${pointKey} is not on the own platform`)),
  };
}

import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeMapServices, createFakePermission } from "./services";

export const LIMBURG_BOUNDS = {
  west: 8.06,
  south: 50.37,
  east: 8.12,
  north: 50.41,
};

/** Reports `bounds` as the map does after a movement. */
export async function moveMap(bounds = LIMBURG_BOUNDS) {
  const map = await screen.findByTestId("map");
  await act(async () => fireEvent(map, "viewportChange", bounds));
}

export async function setSwitch(name: string, value: boolean) {
  const control = await screen.findByRole("switch", { name });
  await act(async () => fireEvent(control, "valueChange", value));
}

/** Returns a `services` override in which the permission of `serviceName` has `state`. */
export function overridePermission(
  serviceName: string,
  state: string,
  answer?: string,
) {
  const service = createFakeMapServices()[serviceName];
  return {
    [serviceName]: {
      ...service,
      permission: createFakePermission(state, answer),
    },
  };
}

import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import { getRequests, mockApi } from "../support/api";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { mockMapStations } from "./fixtures";

const NETWORK_ID = "5f0f6f0e-0c5b-4a51-9a0e-1f6f3d1c2b01";

async function toggleChip(name: string, role = "checkbox") {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function expectRequestedFilters(filters: object) {
  await waitFor(() =>
    expect(
      JSON.parse(getRequests("GET", "/stations").at(-1).query.filters),
    ).toMatchObject(filters),
  );
}

beforeEach(() => {
  mockMapStations();
  mockApi("GET", "/networks", []);
  mockApi("GET", "/subscription-plans", [
    { networkId: NETWORK_ID, networkName: "Voltway" },
  ]);
});

test.each([
  ["Available", { availableOnly: true }],
  ["Highway", { highwayOnly: true }],
  ["Hotels & restaurants", { hospitalityOnly: true }],
  ["150+ kW", { minPowerKw: 150 }],
])("the chip %s requests %j", async (name, filters) => {
  await renderApp();

  await toggleChip(name);

  await expectRequestedFilters(filters);
});

test.each([
  ["CHAdeMO", "checkbox", { connectorTypes: ["CHAdeMO"] }],
  ["50+ kW", "radio", { minPowerKw: 50 }],
  ["Voltway", "checkbox", { networkIds: [NETWORK_ID] }],
])("the sheet's option %s (%s) requests %j", async (name, role, filters) => {
  await renderApp();
  await press("Filters");

  await toggleChip(name, role);

  await expectRequestedFilters(filters);
});

test("Fits my car requests the default car's connectors", async () => {
  mockApi("GET", "/vehicles", [
    {
      id: "car",
      model: "ID.4",
      connectorTypes: ["CCS", "Type2"],
      isDefault: true,
    },
  ]);
  const { queryClient } = await renderApp({ isSignedIn: true });
  await waitFor(() =>
    expect(getRequests("GET", "/vehicles")).not.toHaveLength(0),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await toggleChip("Fits my car");

  await expectRequestedFilters({ connectorTypes: ["CCS", "Type2"] });
});

test("Fits my car opens Vehicles when the driver has no car", async () => {
  mockApi("GET", "/vehicles", []);
  await renderApp({ isSignedIn: true });

  await toggleChip("Fits my car");

  expect(getCurrentRoute().name).toBe("Vehicles");
});

test("keeps the filters after a restart", async () => {
  const { unmount } = await renderApp();
  await toggleChip("Highway");
  unmount();

  await renderApp();

  expect(
    await screen.findByRole("checkbox", { name: "Highway" }),
  ).toBeChecked();
});

test("clears the filters from the list when nothing matches", async () => {
  mockMapStations([]);
  await renderApp();
  await toggleChip("Highway");

  await press(/No stations match/);

  expect(
    await screen.findByRole("checkbox", { name: "Highway", checked: false }),
  ).toBeOnTheScreen();
});

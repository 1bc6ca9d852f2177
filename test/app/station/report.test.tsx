import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { overridePermission } from "../map/actions";
import { mockMapStations, STATION_ID } from "../map/fixtures";
import { createFakeMapServices } from "../map/services";
import { fillField, press } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { getCurrentRoute, renderApp } from "../support/renderApp";

const REPORTS_PATH = `/stations/${STATION_ID}/reports`;

async function renderReport(services = {}) {
  const params = { stationId: STATION_ID, stationName: "Limburg Süd" };
  await renderApp({
    route: "ReportProblem",
    params,
    isSignedIn: true,
    services,
  });
}

async function chooseCategory() {
  await userEvent.press(
    await screen.findByRole("radio", { name: "Something is damaged" }),
  );
}

async function getSentFields() {
  await waitFor(() =>
    expect(getRequests("POST", REPORTS_PATH)).toHaveLength(1),
  );
  return Object.fromEntries(getRequests("POST", REPORTS_PATH)[0].body);
}

beforeEach(() => {
  mockMapStations([]);
  mockApi("POST", REPORTS_PATH, { id: "report" }, 201);
});

test("needs a category", async () => {
  await renderReport();

  expect(
    await screen.findByRole("button", { name: "Send report" }),
  ).toBeDisabled();
  expect(screen.getByText("Choose what's wrong.")).toBeOnTheScreen();
});

test("sends the category and the description, and closes", async () => {
  await renderReport();
  await chooseCategory();
  await fillField("Details (optional)", "Cable cut ");

  await press("Send report");

  expect(await getSentFields()).toEqual({
    category: "damaged",
    description: "Cable cut",
  });
  await waitFor(() => expect(getCurrentRoute().name).toBe("Map"));
});

test("sends the chosen photo", async () => {
  const photo = {
    uri: "file:///photo.jpg",
    appendToForm: (form, name) => form.append(name, "image bytes"),
  };
  await renderReport({
    camera: { ...createFakeMapServices().camera, pickPhoto: async () => photo },
  });
  await chooseCategory();
  await press("Choose a photo");
  await screen.findByRole("button", { name: "Remove photo" });

  await press("Send report");

  await screen.findByText("Thank you. We've got your report.");
  expect(await getSentFields()).toMatchObject({ photo: "image bytes" });
});

test("keeps the input when the server refuses the photo", async () => {
  mockApiError("POST", REPORTS_PATH, 413, "photo_too_large");
  await renderReport();
  await chooseCategory();
  await fillField("Details (optional)", "Cable cut");

  await press("Send report");

  expect(await screen.findByText(/That photo is too large/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Cable cut")).toBeOnTheScreen();
});

test("says why a photo cannot be taken without the camera permission", async () => {
  await renderReport(overridePermission("camera", "denied"));

  expect(
    await screen.findByText("Allow camera access to add a photo."),
  ).toBeOnTheScreen();
});

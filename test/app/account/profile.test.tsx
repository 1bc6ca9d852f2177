import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigationRef";

import { fillField, press, pressInDialog } from "../support/actions";
import { mockApi, mockApiTimeout } from "../support/api";
import { getCurrentRoute, renderApp, USER } from "../support/renderApp";

beforeEach(async () => {
  await renderApp({ route: "Account", isSignedIn: true });
  await press(/Edit profile/);
  await fillField("Name", "Mara de Wit");
});

test("shows the saved name on Account", async () => {
  mockApi("PATCH", "/account", ({ body }) => ({ ...USER, ...body }));

  await press("Save");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Account"));
  expect(await screen.findByText("Mara de Wit")).toBeOnTheScreen();
});

test("keeps the input after a failed save", async () => {
  mockApiTimeout("PATCH", "/account");

  await press("Save");

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mara de Wit");
});

test("asks before it discards a changed name", async () => {
  act(() => navigationRef.goBack());
  expect(getCurrentRoute().name).toBe("Profile");

  await pressInDialog("Discard");

  expect(getCurrentRoute().name).toBe("Account");
});

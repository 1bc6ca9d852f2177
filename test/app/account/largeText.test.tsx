import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp } from "../support/renderApp";

const window = Dimensions.get("window");

beforeEach(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));
afterEach(() => act(() => Dimensions.set({ window })));

test("Profile lets the e-mail address wrap before its @ at a font scale of 2", async () => {
  await renderApp({ route: "Profile", isSignedIn: true });

  expect(await screen.findByText("mara\u200B@example.com")).toBeOnTheScreen();
});

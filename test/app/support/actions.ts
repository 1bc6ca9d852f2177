import {
  fireEvent,
  fireEventAsync,
  screen,
  within,
} from "@testing-library/react-native";

export async function press(name: string | RegExp, role = "button") {
  await fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function pressInDialog(name: string) {
  const dialog = within(await screen.findByTestId("confirm-dialog"));
  await fireEventAsync.press(dialog.getByRole("button", { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

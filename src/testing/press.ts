import { fireEvent, screen } from "@testing-library/react-native";

/** Waits for a control to show and be enabled, and presses it. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

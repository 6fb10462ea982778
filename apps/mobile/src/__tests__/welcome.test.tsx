import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Welcome } from "@/components/onboarding/Welcome";
import { deviceStorage } from "@/platform/storage";
import { renderInApp } from "./helpers/render";

test("a guest's province is kept on the phone", async () => {
  renderInApp(<Welcome />);
  fireEvent.press(screen.getByText("Quebec"));
  fireEvent.press(screen.getByText("I am 18 or older"));
  await userEvent.press(screen.getByText("Continue as a guest"));
  expect(JSON.parse(deviceStorage.read("state.preferences"))).toEqual({
    format: 2,
    state: { province: "QC", onboarded: true },
  });
});

import { act, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal, StyleSheet } from "react-native";
import { Sheet } from "@/components/common/Sheet";
import { Toasts } from "@/components/common/Toasts";
import { showProblem } from "@/lib/toasts";
import { renderInApp } from "./helpers/render";

jest.useFakeTimers();

const app = (open) => (
  <>
    <Sheet title="Add" open={open} onClose={() => {}} />
    <Toasts />
  </>
);

test("a toast shows over an open sheet, and stays when the sheet closes", () => {
  renderInApp(app(false));
  screen.rerender(app(true));
  act(() => showProblem("That list is full."));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("That list is full.")).toBeTruthy();
  screen.rerender(app(false));
  expect(screen.getByText("That list is full.")).toBeTruthy();
});

test("toasts rise above the keyboard", () => {
  renderInApp(<Toasts />);
  const lift = () => StyleSheet.flatten(screen.getByTestId("toasts").props.style).bottom;
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));
  expect(lift()).toBeGreaterThan(200);
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(lift()).toBe(0);
});

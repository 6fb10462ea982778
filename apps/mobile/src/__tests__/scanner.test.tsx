import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import ScanTab from "@/app/(tabs)/(scan)/scan";
import { callApi } from "@/lib/api";
import { copyFor, keepWine, viewedWinesWithBarcode, readViewedWine } from "@/lib/viewed-wines";
import { queryClient } from "@/lib/query-client";
import { renderInApp } from "./helpers/render";

const mockPhone = {
  focused: true,
  permitted: true,
  camera: {} as Record<string, never>,
  scanner: {} as Record<string, never>,
  focusTo: jest.fn(),
  requestPermission: jest.fn(async () => false),
  push: jest.fn(),
};

jest.mock("expo-router", () => ({
  useIsFocused: () => mockPhone.focused,
  useNavigation: () => ({ isFocused: () => mockPhone.focused }),
  useRouter: () => ({ push: mockPhone.push }),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-haptics", () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));
jest.mock("@/lib/api", () => ({ callApi: jest.fn() }));
jest.mock("@/platform/pick-photo", () => ({}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: (options) => (mockPhone.scanner = options),
}));
jest.mock("react-native-vision-camera", () => {
  const device = { hasTorch: true, maxZoom: 8 };
  return {
    CommonResolutions: {},
    usePhotoOutput: () => ({}),
    useCameraDevice: () => device,
    useCameraPermission: () => ({
      hasPermission: mockPhone.permitted,
      canRequestPermission: true,
      requestPermission: mockPhone.requestPermission,
    }),
    Camera(props) {
      mockPhone.camera = props;
      props.ref.current = { focusTo: mockPhone.focusTo };
      return null;
    },
  };
});

afterAll(() => queryClient.clear());

function openScanner() {
  Object.assign(mockPhone, { focused: true, permitted: true });
  renderInApp(<ScanTab />);
  act(() => mockPhone.camera.onStarted());
}
const setAppState = (state) =>
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));

test("a tap focuses there and draws a ring, even if the camera refuses", async () => {
  openScanner();
  mockPhone.focusTo.mockRejectedValue(new Error("Camera is not yet ready!"));
  await act(async () =>
    screen
      .getByTestId("viewfinder")
      .props.onResponderRelease({ nativeEvent: { locationX: 120, locationY: 300 } }),
  );
  expect(mockPhone.focusTo).toHaveBeenCalledWith({ x: 120, y: 300 });
  expect(screen.getByTestId("focus-ring")).toHaveStyle({ left: 120, top: 300 });
  screen.unmount();
});

test("torch and zoom reach the camera, which is released in the background and when hidden", () => {
  openScanner();
  fireEvent.press(screen.getByLabelText("Turn the torch on"));
  fireEvent.press(screen.getByText("1×"));
  expect(mockPhone.camera).toMatchObject({ isActive: true, torchMode: "on", zoom: 2 });
  setAppState("background");
  expect(mockPhone.camera.isActive).toBe(false);
  setAppState("active");
  expect(mockPhone.camera).toMatchObject({ isActive: true, torchMode: "off" });
  mockPhone.focused = false;
  screen.rerender(<ScanTab />);
  expect(mockPhone.camera.isActive).toBe(false);
});

test("thirty reads give one request, one screen and one vibration", async () => {
  const gtin = "08997035001428";
  jest.mocked(callApi).mockResolvedValue({
    ok: true,
    data: { result: "found", gtin, wine: { id: "a", barcodes: [gtin] } },
  });
  openScanner();
  const seen = [
    {
      rawValue: gtin.slice(1),
      format: "ean-13",
      boundingBox: { left: 0, right: 9, top: 0, bottom: 4 },
    },
  ];
  for (let frame = 0; frame < 30; frame++)
    await act(async () => mockPhone.scanner.onBarcodeScanned(seen));
  expect(callApi).toHaveBeenCalledTimes(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(mockPhone.push.mock.calls).toEqual([[`/wines/a?gtin=${gtin}`]]);
});

test("a camera that another app holds is explained, unless it lets go at once", async () => {
  openScanner();
  act(() => mockPhone.camera.onInterruptionStarted("unknown"));
  act(() => mockPhone.camera.onInterruptionEnded());
  await act(() => new Promise((resolve) => setTimeout(resolve, 1700)));
  expect(screen.getByTestId("viewfinder")).toBeTruthy();
  act(() => mockPhone.camera.onInterruptionStarted("unknown"));
  expect(await screen.findByText("Another app may be using it.")).toBeTruthy();
});

test("a denied camera is asked for once, links to Settings, and starts once allowed there", async () => {
  mockPhone.permitted = false;
  renderInApp(<ScanTab />);
  await screen.findByText("Open Settings");
  setAppState("active");
  expect(mockPhone.requestPermission).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText("Open Settings"));
  expect(openSettings).toHaveBeenCalled();
  mockPhone.permitted = true;
  setAppState("active");
  expect(screen.getByTestId("viewfinder")).toBeTruthy();
});

test("the phone keeps the last 200 wines, and never shows one province's price in another", () => {
  for (let n = 0; n <= 200; n++)
    keepWine({
      wine: { id: `w${n}`, barcodes: [`code${n}`], price: { shownCents: 1999 } },
      province: "BC",
    });
  expect(readViewedWine("w0")).toBeNull();
  const [oldest] = viewedWinesWithBarcode("code1");
  expect(copyFor(oldest, "BC").wine.price).toEqual({ shownCents: 1999 });
  expect(copyFor(oldest, "ON").wine.price).toBeNull();
});

test("a viewed wine keeps each bottle's price apart, and withholds one that it never saw", () => {
  const view = (gtin, shownCents) =>
    keepWine({
      wine: { id: "sized", barcodes: ["bottle", "magnum", "half"], price: { shownCents } },
      province: "BC",
      gtin,
      keptAt: 1,
    });
  view("bottle", 1249);
  view("magnum", 2899);
  const copyOf = (gtin) => copyFor(readViewedWine("sized"), "BC", gtin);
  expect(copyOf("bottle").wine.price.shownCents).toBe(1249);
  expect(copyOf("magnum").wine.price.shownCents).toBe(2899);
  expect(copyOf("half")).toMatchObject({ wine: { price: null }, pricedAt: null });
});

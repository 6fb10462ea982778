import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { RankedStores } from "@/components/stock/RankedStores";
import { HtmlView } from "@/platform/html-view";
import { renderInApp } from "./helpers/render";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}));

test("the phone's web view runs no script, and opens only web links, outside the app", () => {
  renderInApp(<HtmlView title="Tips" html="<p>Hello</p>" />);
  const { javaScriptEnabled, onShouldStartLoadWithRequest } = screen.getByLabelText("Tips").props;
  const urls = [
    "about:blank",
    "https://example.com/",
    "javascript:alert(1)",
    "intent://x",
    "tel:1",
  ];
  expect(javaScriptEnabled).toBe(false);
  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(["about:blank"]);
  expect(openURL.mock.calls).toEqual([["https://example.com/"]]);
});

test("with a key, the phone shows the shopper and the stores on Google's map", async () => {
  const store = {
    id: "a",
    name: "Corner",
    lat: 44,
    lng: -79,
    distanceKm: 1,
    updatedAt: "2027-01-06T12:00:00Z",
  };
  renderInApp(
    <RankedStores title="Stores" origin={{ lat: 43, lng: -78 }} stores={[store]}>
      {() => null}
    </RankedStores>,
  );
  await screen.findByText(/^Corner/);
  expect(screen.UNSAFE_getByType("MapView").props.provider).toBe("google");
  expect(
    screen.UNSAFE_getAllByType("Marker").map(({ props }) => [props.title, props.coordinate]),
  ).toEqual([
    ["You", { latitude: 43, longitude: -78 }],
    ["1. Corner", { latitude: 44, longitude: -79 }],
  ]);
});

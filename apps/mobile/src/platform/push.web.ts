import type * as Phone from "./push";

// In a browser, alerts stay in the app.
export const pushToken: typeof Phone.pushToken = async () => null;
export const onPushTapped: typeof Phone.onPushTapped = () => () => {};

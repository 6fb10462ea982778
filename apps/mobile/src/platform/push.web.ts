import type * as Phone from "./push";

// In a browser, alerts stay in the app.
export const pushPermission: typeof Phone.pushPermission = async () => "unavailable";
export const pushToken: typeof Phone.pushToken = async () => "";
export const onPushTapped: typeof Phone.onPushTapped = () => () => {};
export const onPushArrived: typeof Phone.onPushArrived = () => () => {};

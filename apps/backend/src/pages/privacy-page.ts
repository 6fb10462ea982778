import { html } from "hono/html";
import { accountPage, type Markup } from "./account-page";

const PARTS = {
  "Our server":
    "Your email, handle, province, cellar, photos, lists, likes, alerts, follows and the wines you submit. Photos lose their location tags. Scanned codes and label photos are sent to find the wine. The wine you choose for an unknown code is kept for 90 days, without your name. Your position or postal code is used to find stores and isn't kept. We never ask for your birth date.",
  "Other people":
    "Anyone signed in can find your handle. Followers see the cellar entries that you mark as shareable, without notes, photos or the price you paid. Editors see the wines you submit.",
  "Open Food Facts":
    "Our server asks it about barcodes that we don't know. It isn't told who asked.",
  Expo: "If you allow notifications, it gets your phone's push address and the text of each alert, and passes them to Apple or Google.",
  Google:
    "The phone app's store map comes from Google Maps, which sees the area shown. Crash reports go to Firebase Crashlytics with the phone's model and the place in our code, and never with notes or sign-in tokens.",
  "Video hosts": "Playing a video connects you to the site that hosts it.",
};

export function privacyPage(contact: string | undefined): Markup {
  return accountPage(
    "Privacy",
    html`<p>What leaves your phone, and who gets it.</p>
      ${Object.entries(PARTS).map(
        ([who, what]) =>
          html`<h2>${who}</h2>
            <p>${what}</p>`,
      )}
      <h2>Deleting it</h2>
      <p>
        Choose "Delete my data" in Settings, or <a href="/delete-account">delete it here</a>. It is
        hidden at once and removed after a day. ${contact ? `Questions go to ${contact}.` : ""}
      </p>
      <h2>Sources</h2>
      <p>
        Titles for unknown barcodes come from Open Food Facts, under the ODbL. Postal codes are
        placed with data from <a href="https://www.geonames.org">GeoNames</a>, under CC BY 4.0.
      </p>`,
  );
}

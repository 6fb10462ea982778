import { Redirect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useState, type ReactElement } from "react";
import { Waiting } from "@/components/common/Notice";

/** The browser version's sign-in window ends here, and hands its code to the window that opened it. */
export default function SignedIn(): ReactElement {
  const [{ type }] = useState(maybeCompleteAuthSession);
  return type === "success" ? <Waiting label="Signing you in" /> : <Redirect href="/" />;
}

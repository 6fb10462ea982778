import { SIGNED_IN_PATH } from "@wrs/schemas/account";

/** Android also passes sign-in's redirect to the router, which must stay on the user's screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${SIGNED_IN_PATH}?`) ? null : path;
}

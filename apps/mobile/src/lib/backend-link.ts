import { BACKEND_URL } from "@/platform/backend-url";

/** The backend gives its own photos and pages as paths unless it knows its public address. */
export function backendLink(pathOrUrl: string): string {
  return pathOrUrl.startsWith("/") ? BACKEND_URL + pathOrUrl : pathOrUrl;
}

import { connectApi, type CallApi } from "@wrs/api-client/connect";
import { BACKEND_URL } from "@/platform/backend-url";
import { sessionRefused } from "@/store/account";
import { store } from "@/store/store";
import { sessionToken } from "./session-token";

export function callApiWith(token: () => string | null): CallApi {
  return connectApi({
    baseUrl: BACKEND_URL,
    fetch: (url, init) => fetch(url, init),
    token,
    onUnauthenticated(refused) {
      // A late answer to an earlier session must not end this one.
      if (refused === sessionToken()) store.dispatch(sessionRefused());
    },
  });
}

export const callApi = callApiWith(sessionToken);

import { connectApi } from "@wrs/api-client/connect";
import { BACKEND_URL } from "@/platform/backend-url";

export const callApi = connectApi({ baseUrl: BACKEND_URL, fetch: (url, init) => fetch(url, init) });

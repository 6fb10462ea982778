import {
  API_PREFIX,
  type Endpoint,
  type EndpointAnswer,
  type EndpointInput,
} from "@wrs/schemas/endpoint";
import { errorBodySchema } from "@wrs/schemas/errors";
import type { Failure, Outcome } from "./outcome";

interface Transport {
  /** The backend's origin; empty for the page's own. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: () => string | null;
  /** Told which token, if any, the backend refused. */
  onUnauthenticated?: (token: string | null) => void;
}

export interface CallOptions {
  timeoutMs?: number;
}

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: CallOptions,
) => Promise<Outcome<EndpointAnswer<E>>>;

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  form?: FormData;
}

const READ_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 45_000;

const OFFLINE: Failure = { code: "offline", message: "You're offline" };
const TIMED_OUT: Failure = { code: "timeout", message: "The connection is too slow. Try again." };
const NO_ANSWER: Failure = {
  code: "unavailable",
  message: "The server isn't answering. Try again.",
};

function endpointUrl(endpoint: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(
    pairs.map(([name, value]) => [name, String(value)]),
  ).toString();
  return `${API_PREFIX}${path}${search && `?${search}`}`;
}

export function connectApi(transport: Transport): CallApi {
  return async (endpoint, typedInput, options) => {
    const input = typedInput as AnyInput;
    const token = transport.token?.() ?? null;
    const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
    if (endpoint.body) headers["content-type"] = "application/json";

    const deadline = new AbortController();
    const timeoutMs = options?.timeoutMs ?? (input.form ? UPLOAD_TIMEOUT_MS : READ_TIMEOUT_MS);
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const response = await transport.fetch(transport.baseUrl + endpointUrl(endpoint, input), {
        method: endpoint.method.toUpperCase(),
        headers,
        body: endpoint.body ? JSON.stringify(input.body) : input.form,
        signal: deadline.signal,
      });
      // A proxy's error page or a shop's Wi-Fi portal answers with HTML.
      if (!response.headers.get("content-type")?.includes("json"))
        return { ok: false, error: NO_ANSWER };
      const answer: unknown = await response.json();
      if (response.ok) return { ok: true, data: answer as EndpointAnswer<typeof endpoint> };
      if (response.status === 401) transport.onUnauthenticated?.(token);
      return { ok: false, error: errorBodySchema.safeParse(answer).data?.error ?? NO_ANSWER };
    } catch {
      return { ok: false, error: deadline.signal.aborted ? TIMED_OUT : OFFLINE };
    } finally {
      clearTimeout(timer);
    }
  };
}

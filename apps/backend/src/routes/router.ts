import type { OpenAPIHono, RouteConfig } from "@hono/zod-openapi";
import {
  API_PREFIX,
  type Endpoint,
  type EndpointAnswer,
  type EndpointParsed,
} from "@wrs/schemas/endpoint";
import { errorBodySchema } from "@wrs/schemas/errors";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { authenticate, type SignedInUser } from "@/auth/session";
import type { Services } from "@/services";
import { awaitBatch } from "@/utils/event-loop";
import { Problem } from "@/utils/problem";
import { clientAddress, enforceAllowance, type Allowance } from "@/utils/rate-limit";
import { validated } from "@/utils/validated";
import { MAX_PHOTO_BYTES } from "@/vision/open-photo";
import { plainValues, readForm, readJson } from "./read-request";

type PrivatePath = `/${"me" | "admin"}${"" | `/${string}`}`;

export type RouteInput<E extends Endpoint> = EndpointParsed<E> & {
  c: Context;
  user: E["path"] extends PrivatePath ? SignedInUser : undefined;
};

export interface RouteLimits {
  /** Counted for each user, or for each address on a public route. */
  rate?: Allowance;
  maxBodyBytes?: number;
}

export interface Router {
  services: Services;
  /** For pages and files outside the API. */
  app: OpenAPIHono;
  on: <E extends Endpoint>(
    endpoint: E,
    handle: (input: RouteInput<E>) => Promise<EndpointAnswer<E> | Response>,
    limits?: RouteLimits,
  ) => void;
}

const MAX_JSON_BYTES = 256 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const JSON_HEADERS = {
  "content-type": "application/json",
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
};

export function limitBody(maxSize: number): MiddlewareHandler {
  const size =
    maxSize < 2 ** 20
      ? `${Math.floor(maxSize / 2 ** 10)} KB`
      : `${Math.floor(maxSize / 2 ** 20)} MB`;
  return bodyLimit({
    maxSize,
    onError() {
      throw new Problem("too_large", `That is over the limit of ${size}. Send something smaller.`);
    },
  });
}

function describe(
  { method, path, summary, params, query, body, form, response }: Endpoint,
  guarded: boolean,
): RouteConfig {
  const schema = body ?? form;
  const content = schema && { [form ? "multipart/form-data" : "application/json"]: { schema } };
  return {
    method,
    path: API_PREFIX + path,
    summary,
    security: guarded ? [{ session: [] }] : [],
    request: { params, query, body: content && { required: true, content } },
    responses: {
      200: { description: "Done", content: { "application/json": { schema: response } } },
      default: {
        description: "Refused or failed",
        content: { "application/json": { schema: errorBodySchema } },
      },
    },
  };
}

export function createRouter(app: OpenAPIHono, services: Services): Router {
  const on: Router["on"] = (endpoint, handle, limits = {}) => {
    const { method, path, params, query, body, form } = endpoint;
    const area = /^\/(me|admin)(\/|$)/.exec(path)?.[1];
    const maxBodyBytes =
      limits.maxBodyBytes ?? (form ? MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES : MAX_JSON_BYTES);
    const checkSize = limitBody(maxBodyBytes);
    app.openAPIRegistry.registerPath(describe(endpoint, area !== undefined));

    app.on(method, API_PREFIX + path.replace(/\{(\w+)\}/g, ":$1"), async (c) => {
      await awaitBatch();
      const user = area ? await authenticate(services, c.req.header("authorization")) : undefined;
      if (area === "admin" && user?.role !== "editor")
        throw new Problem("forbidden", "Only editors can do that.");
      if (limits.rate)
        await enforceAllowance(services, limits.rate, user?.id ?? clientAddress(c, services));
      // Hono's check builds a whole Request, which a small declared length makes needless.
      const declaredSmall = Number(c.req.header("content-length")) <= maxBodyBytes;
      if ((body || form) && !declaredSmall) await checkSize(c, async () => {});

      const input = {
        c,
        user,
        params: params && validated(params, plainValues(c.req.param())),
        query: query && validated(query, plainValues(c.req.query())),
        body: body && validated(body, await readJson(c)),
        form: form && validated(form, await readForm(c)),
      };
      const answer = await handle(input as RouteInput<typeof endpoint>);
      return answer instanceof Response
        ? answer
        : new Response(JSON.stringify(answer), { headers: { ...JSON_HEADERS } });
    });
  };
  return { services, app, on };
}

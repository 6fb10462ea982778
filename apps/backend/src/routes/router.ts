import type { OpenAPIHono, RouteConfig } from "@hono/zod-openapi";
import {
  API_PREFIX,
  type Endpoint,
  type EndpointAnswer,
  type EndpointParsed,
} from "@wrs/schemas/endpoint";
import { errorBodySchema } from "@wrs/schemas/errors";
import type { Context } from "hono";
import { authenticate, sessionUser, type SignedInUser } from "@/auth/session";
import type { Services } from "@/services";
import { awaitBatch } from "@/utils/event-loop";
import { Problem } from "@/utils/problem";
import { clientAddress, enforceAllowance, forCrowd, type Allowance } from "@/utils/rate-limit";
import { validated } from "@/utils/validated";
import { MAX_PHOTO_BYTES } from "@/vision/open-photo";
import { plainValues, readForm, readJson } from "./read-request";

type PrivatePath = `/${"me" | "admin"}${"" | `/${string}`}`;

export type RouteInput<E extends Endpoint> = EndpointParsed<E> & {
  c: Context;
  user: E["path"] extends PrivatePath ? SignedInUser : undefined;
  /** On a route with a rate, the account or address that the request counted against. */
  visitor: string;
};

export interface RouteLimits {
  /** What one account may do. Guests at one address share a crowd's worth. */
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

/** Counts a request against its account, or else its address, and says which. */
async function admit(
  c: Context,
  services: Services,
  rate: Allowance,
  known: SignedInUser | undefined,
): Promise<string> {
  const user = known ?? (await sessionUser(services, c.req.header("authorization")));
  const visitor = user?.id ?? clientAddress(c, services);
  await enforceAllowance(services, user ? rate : forCrowd(rate), visitor);
  return visitor;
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
    app.openAPIRegistry.registerPath(describe(endpoint, area !== undefined));

    app.on(method, API_PREFIX + path.replace(/\{(\w+)\}/g, ":$1"), async (c) => {
      await awaitBatch();
      const user = area ? await authenticate(services, c.req.header("authorization")) : undefined;
      if (area === "admin" && user?.role !== "editor")
        throw new Problem("forbidden", "Only editors can do that.");
      const visitor = limits.rate && (await admit(c, services, limits.rate, user));

      const input = {
        c,
        user,
        visitor,
        params: params && validated(params, plainValues(c.req.param())),
        query: query && validated(query, plainValues(c.req.query())),
        body: body && validated(body, await readJson(c, maxBodyBytes)),
        form: form && validated(form, await readForm(c, maxBodyBytes)),
      };
      const answer = await handle(input as RouteInput<typeof endpoint>);
      return answer instanceof Response
        ? answer
        : new Response(JSON.stringify(answer), { headers: { ...JSON_HEADERS } });
    });
  };
  return { services, app, on };
}

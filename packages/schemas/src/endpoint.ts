import { z } from "zod";

export const API_PREFIX = "/api/v1";

/**
 * One route's contract. The backend mounts it, the client calls it and the
 * OpenAPI document describes it. Paths under /me need a signed-in user, and
 * paths under /admin an editor.
 */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Relative to API_PREFIX, with parameters in braces. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Multipart fields, in place of a JSON body. */
  form?: z.ZodObject;
  response: z.ZodType;
}

type Part = "params" | "query" | "body" | "form";

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [K in keyof E & Part]: K extends "form" ? FormData : z.input<E[K]>;
};

/** What a handler receives once validated. */
export type EndpointParsed<E extends Endpoint> = {
  [K in keyof E & Part]: z.output<E[K]>;
};

export type EndpointAnswer<E extends Endpoint> = z.output<E["response"]>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const doneSchema = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;

export const healthEndpoint = defineEndpoint({
  method: "get",
  path: "/health",
  summary: "Answers 200 when the server and its database are ready",
  response: z.object({ status: z.literal("ready") }),
});

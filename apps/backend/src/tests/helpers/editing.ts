import { unwrap, type Outcome } from "@wrs/api-client/outcome";
import type { Endpoint, EndpointAnswer, EndpointInput } from "@wrs/schemas/endpoint";
import { wineEndpoint } from "@wrs/schemas/wine";
import { afterAll } from "vitest";
import { startBackend } from "./backend";
import { shelvesOf } from "./shelves";

/** A backend for one test file, on 2027-01-06, with an editor signed in. */
export async function startEditing() {
  const backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  afterAll(backend.stop);
  const { call } = await backend.signUp({ role: "editor" });
  return {
    backend,
    shelves: shelvesOf(backend),
    call,
    must: ((endpoint, input) => call(endpoint, input).then(unwrap)) as <E extends Endpoint>(
      endpoint: E,
      input: EndpointInput<E>,
    ) => Promise<EndpointAnswer<E>>,
    shopperSees: (id: string) =>
      backend.call(wineEndpoint, { params: { id }, query: { province: "BC" } }).then(unwrap),
  };
}

export function seen({ id, version }: { id: string; version: number }) {
  return { params: { id }, query: { version } };
}

/** "conflict", or "invalid: saleCents" when the refusal names fields. */
export async function refusalOf(request: Promise<Outcome<unknown>>) {
  const outcome = await request;
  if (outcome.ok) return "accepted";
  const { code, fields } = outcome.error;
  return fields ? `${code}: ${Object.keys(fields).join(", ")}` : code;
}

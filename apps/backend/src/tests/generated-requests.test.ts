import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { startBackend } from "./helpers/backend";
import { documentedRoutes } from "./helpers/openapi";

const TEXTS = ["text", "", " ", "a\0b", `'";--%_\\*(`, "🍷", "-1", "1e400", "x".repeat(5000)];

test("no route answers odd text or ids with a 500", async () => {
  const backend = await startBackend({ samples: true });
  onTestFinished(backend.stop);
  const { uuid } = await backend.db.selectFrom("wines").select("uuid").executeTakeFirst();
  let { token } = await backend.signUp({ role: "editor" });
  const failures = [];
  for (const { name, send } of await documentedRoutes(backend)) {
    // Matching first indexes every sample label, and has its own tests of bad photos.
    if (name === "POST /labels/match") continue;
    for (const [turn, text] of TEXTS.entries()) {
      const id = [uuid, randomUUID(), uuid][turn % 3];
      const { status } = await send({
        token,
        id,
        text,
        named: turn % 2 ? { q: text, cursor: text } : {},
      });
      if (status === 500) failures.push(`${name} with ${JSON.stringify(text.slice(0, 10))}`);
      if (status === 401) ({ token } = await backend.signUp({ role: "editor" }));
    }
  }
  expect(failures).toEqual([]);
});

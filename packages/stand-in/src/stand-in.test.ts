import { connectApi } from "@wrs/api-client/connect";
import { healthEndpoint } from "@wrs/schemas/endpoint";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { startStandIn } from "./stand-in";

const standIn = await startStandIn();
const onUnauthenticated = vi.fn();
const call = connectApi({ baseUrl: standIn.url, fetch, token: () => "stale", onUnauthenticated });
afterAll(standIn.stop);
beforeEach(
  () => void Object.assign(standIn.switches, { slow: 0, unreachable: false, refusing: false }),
);

test("with no switch set, it is the real app", async () => {
  expect(await call(healthEndpoint, {})).toEqual({ ok: true, data: { status: "ready" } });
});

test.each([
  [{ slow: 1500 }, "timeout", 50],
  [{ unreachable: true }, "offline", 10_000],
  [{ refusing: 503 }, "unavailable", 10_000],
])("%o reaches the client as %s", async (switches, code, timeoutMs) => {
  Object.assign(standIn.switches, switches);
  expect(await call(healthEndpoint, {}, { timeoutMs })).toMatchObject({
    ok: false,
    error: { code },
  });
});

test("a 401 tells the app which token was refused", async () => {
  standIn.switches.refusing = 401;
  await call(healthEndpoint, {});
  expect(onUnauthenticated).toHaveBeenCalledWith("stale");
});

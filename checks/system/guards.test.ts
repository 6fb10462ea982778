import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { request } from "node:http";
import { dirname } from "node:path";
import { Readable } from "node:stream";
import { startLoopback } from "@wrs/backend/tests/helpers/loopback";
import { routesBehind } from "@wrs/backend/tests/helpers/openapi";
import { CONSOLE_DIR } from "@wrs/backend/utils/paths";
import { MAX_UPLOAD_BYTES } from "@wrs/schemas/imports";
import { describe, expect, onTestFinished, test } from "vitest";
import { install, onPostgres, postAuth, sampleWine, signUp, signUpEditor } from "./helpers";

const AUTHORIZATION = new URLSearchParams({
  response_type: "code",
  redirect_uri: "winereviewscanner://signed-in",
  state: "state",
  code_challenge: "c".repeat(43),
  code_challenge_method: "S256",
});
const FORM_PAGES = [
  ...["authorize", "join", "forgot"].map((page) => `/api/auth/${page}?${AUTHORIZATION}`),
  "/delete-account",
];
const AUTH_POSTS = [
  ...["sign-up/email", "sign-in/email", "sign-out", "token"].map((path) => `/api/auth/${path}`),
  ...FORM_PAGES,
];
/** What each allows an account in a minute. */
const COSTLY = {
  "POST /scan/photo": 40,
  "POST /labels/match": 30,
  "POST /nearest": 120,
  "GET /wines": 600,
  "POST /me/submissions": 10,
  "POST /me/cellar/{id}/photos": 30,
  "GET /me/alerts": 60,
};

/** The form that mails a link is served only when there is a mail server, though these tests mail nothing. */
async function withMail(settings = {}) {
  const unused = await startLoopback(() => new Response());
  onTestFinished(unused.stop);
  return install({ ...settings, SMTP_URL: unused.url.replace("http", "smtp") });
}

const routesOf = ({ url }) => routesBehind((path, init) => fetch(url + path, init));

/** Promises a body over every limit, and sends it only when `chunked`, until the answer comes. */
async function statusForHugeBody(url, method, token, chunked) {
  const size = chunked
    ? { "transfer-encoding": "chunked" }
    : { "content-length": MAX_UPLOAD_BYTES + 1 };
  const sending = request(url, { method, headers: { ...size, authorization: `Bearer ${token}` } });
  sending.on("error", () => {}).flushHeaders();
  const megabytes = Array(MAX_UPLOAD_BYTES / 2 ** 20 + 1).fill(Buffer.alloc(2 ** 20, " "));
  if (chunked) Readable.from(megabytes).pipe(sending, { end: false });
  const [{ statusCode }] = await once(sending, "response");
  sending.destroy();
  return statusCode;
}

// The engine plays no part in these. Rate limits on PostgreSQL are tested with several servers.
describe.skipIf(onPostgres)("the built server", () => {
  test("refuses a huge body on every route that takes one, and waits for none elsewhere", async () => {
    const installation = await withMail();
    const server = await installation.serve();
    const { token } = await signUpEditor(installation, server);
    const targets = [
      ...AUTH_POSTS.map((path) => ({ method: "POST", path, hasBody: true })),
      ...(await routesOf(server))
        .filter(({ name }) => !/^DELETE \/me(\/session)?$/.test(name))
        .map((route) => ({ ...route, path: route.urlOf(route.plausible({ id: randomUUID() })) })),
    ];
    for (const { method, path, hasBody } of targets) {
      for (const chunked of hasBody ? [false, true] : [false]) {
        const status = await statusForHugeBody(server.url + path, method, token, chunked);
        if (hasBody) expect(status, `${method} ${path}`).toBe(413);
        else expect([200, 404, 409, 422], `${method} ${path}`).toContain(status);
      }
    }
  });

  test("limits the costly routes, whatever address a client claims", async () => {
    const server = await (await withMail({ RATE_LIMIT: "on" })).serve();
    const { token } = await signUp(server);
    const routes = await routesOf(server);
    const forged = (turn) => ({ "x-forwarded-for": `10.0.${turn >> 8}.${turn & 255}` });
    async function refusalsOf(count, send) {
      let refusals = 0;
      for (let turn = 0; turn < count; turn++) if ((await send(turn)).status === 429) refusals++;
      return refusals;
    }

    for (const [name, allowed] of Object.entries(COSTLY)) {
      const { call, plausible } = routes.find((route) => route.name === name);
      const values = { ...plausible({ id: randomUUID() }), form: undefined };
      const send = (turn) => call(values, token, forged(turn));
      expect(await refusalsOf(allowed + 2, send), name).toBe(2);
    }
    // They share one allowance of 300, of which signing up took one.
    const post = (turn) =>
      fetch(server.url + AUTH_POSTS[turn % AUTH_POSTS.length], {
        method: "POST",
        headers: forged(turn),
      });
    expect(await refusalsOf(299 + AUTH_POSTS.length, post)).toBe(AUTH_POSTS.length);
  });

  test("behind a proxy, counts the subscriber that the proxy saw", async () => {
    const server = await (await install({ RATE_LIMIT: "on", TRUSTED_PROXIES: "1" })).serve();
    const isRefused = async (addresses) =>
      (await postAuth(server, "sign-in/email", {}, { "x-forwarded-for": addresses })).status ===
      429;
    for (let turn = 1; turn <= 300; turn++) {
      expect(await isRefused(`10.0.0.${turn % 256}, 2001:db8:0:1::${turn}`)).toBe(false);
      expect(await isRefused(`10.0.0.${turn % 256}, 192.0.2.1:${turn}`)).toBe(false);
    }
    for (const same of ["2001:DB8:0:1:ffff::", "[2001:db8:0:1::1]:443", "::ffff:192.0.2.1"])
      expect(await isRefused(same), same).toBe(true);
    for (const other of ["2001:db8:0:2::1", "192.0.2.2", "192.0.2.1, 192.0.2.3"])
      expect(await isRefused(other), other).toBe(false);
  });

  test("sends security headers with every page, found or not", async () => {
    const server = await (await install()).serve();
    // `npm test` builds the server alone.
    const consolePages = (
      existsSync(CONSOLE_DIR) ? readdirSync(CONSOLE_DIR, { recursive: true }) : []
    )
      .filter((file) => file.endsWith("index.html"))
      .map((file) => `/admin/${dirname(file)}/`);
    const others = [
      "/",
      "/cellar",
      "/none.js",
      "/admin/none",
      "/privacy",
      "/samples",
      "/api/auth/reset",
    ];
    for (const path of [...others, ...FORM_PAGES, "/api/auth/authorize", ...consolePages]) {
      expect(Object.fromEntries((await fetch(server.url + path)).headers), path).toMatchObject({
        "content-security-policy": expect.stringContaining("default-src 'self'"),
        "x-frame-options": "DENY",
        "x-content-type-options": "nosniff",
        "referrer-policy": "no-referrer",
        "strict-transport-security": expect.stringContaining("max-age="),
      });
    }
  });

  test("logs every route that was used, and no token, note or position", async () => {
    const installation = await install({ LOG_LEVEL: "debug" });
    const server = await installation.serve("--samples");
    const { token, email, password } = await signUpEditor(installation, server);
    const { id } = await sampleWine(server);
    const [text, lat, lng] = ["a private note", 49.28271, -123.12073];
    const named = { notes: text, q: text, lat, lng, position: { lat, lng }, wineId: id };
    const routes = (await routesOf(server)).filter(
      ({ name }) => !/^DELETE \/me(\/session)?$|\/labels/.test(name),
    );
    for (const route of routes) await route.send({ token, id, text, named });
    await fetch(`${server.url}/api/auth/reset?token=${token}`);
    await fetch(`${server.url}/signed-in?code=${token}`);
    await postAuth(server, "sign-in/email", { email, password });
    await server.stop();

    const log = server.logs();
    for (const { name } of routes)
      expect(log).toContain(name.split(" ")[1].replace(/\{(\w+)\}/g, ":$1"));
    for (const secret of [...token.split("."), email, password, "private", lat, -lng])
      expect(log).not.toContain(String(secret));
  });
});

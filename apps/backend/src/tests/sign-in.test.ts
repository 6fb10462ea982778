import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import { meEndpoint, signOutEndpoint } from "@wrs/schemas/account";
import { afterAll, describe, expect, test, vi } from "vitest";
import { addEditor } from "@/auth/editors";
import { dropExpiredSessions } from "@/auth/session";
import { startBackend } from "./helpers/backend";

const backend = await startBackend();
afterAll(backend.stop);

const APP = "winereviewscanner://signed-in";
const VERIFIER = "v".repeat(64);
const post = (url, fields, on = backend) =>
  on.app.request(url, { method: "POST", body: new URLSearchParams(fields) });
const postJson = (path, body, on = backend) =>
  on.app.request(`/api/auth/${path}/email`, { method: "POST", body: JSON.stringify(body) });
const me = (token) => backend.clientFor(token)(meEndpoint, {});
const SIGNED_OUT = { error: { code: "unauthenticated" } };

function pageUrl(page, redirect_uri = APP, origin = "http://localhost:4700") {
  const code_challenge = createHash("sha256").update(VERIFIER).digest("base64url");
  const query = { response_type: "code", state: "s", code_challenge_method: "S256" };
  return `${origin}/api/auth/${page}?${new URLSearchParams({ ...query, code_challenge, redirect_uri })}`;
}

describe("the PKCE flow", async () => {
  const { email, password, id, handle } = await backend.signUp();
  async function newCode() {
    const response = await post(pageUrl("authorize"), { email: email.toUpperCase(), password });
    return new URL(response.headers.get("location")).searchParams.get("code");
  }
  async function exchange(code, changes = {}) {
    const fields = { grant_type: "authorization_code", redirect_uri: APP, code_verifier: VERIFIER };
    return (await post("/api/auth/token", { ...fields, code, ...changes })).json();
  }

  test("a code is exchanged once, and only with its verifier and redirect", async () => {
    const code = await newCode();
    const refused = { error: "invalid_grant" };
    expect(await exchange(code, { code_verifier: "w".repeat(64) })).toEqual(refused);
    expect(await exchange(code, { redirect_uri: "http://localhost/signed-in" })).toEqual(refused);
    expect(await me((await exchange(code)).access_token)).toMatchObject({ data: { id } });
    expect(await exchange(code)).toEqual(refused);
  });

  test("a code lasts a minute", async () => {
    const code = await newCode();
    vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 61_000 });
    expect(await exchange(code).finally(vi.useRealTimers)).toEqual({ error: "invalid_grant" });
  });

  test.each([
    ["http://localhost:4700", "http://localhost:4700/signed-in", 200],
    ["http://192.168.1.20:4700", "http://192.168.1.20:4700/signed-in", 200],
    ["http://192.168.1.20:4700", APP, 200],
    ["http://localhost:4700", "http://localhost:4701/signed-in", 400],
    ["http://localhost:4700", "http://localhost:4700@example.com/signed-in", 400],
    ["http://localhost:4700", "http://localhost:4700/signed-in/../admin", 400],
    ["http://localhost:4700", "otherapp://signed-in", 400],
  ])("opened at %s, a redirect to %s answers %i", async (origin, redirect, status) => {
    const url = pageUrl("authorize", redirect, origin);
    expect((await backend.app.request(url)).status).toBe(status);
    expect((await post(url, { email, password })).status).toBe(status === 200 ? 303 : 400);
  });

  test("a refusal keeps what was typed, as text, but for the password", async () => {
    const response = await post(pageUrl("join"), { name: '"><b>', email, password });
    const page = await response.text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(page).not.toContain(password);
    expect(response.headers.get("content-security-policy")).toContain("default-src 'self'");
  });

  test("a handle is taken whatever its case", async () => {
    const fields = { name: handle.toUpperCase(), email: "second@example.com", password };
    expect(await (await post(pageUrl("join"), fields)).text()).toContain("Someone has that handle");
  });
});

test("programs that sign up with one name get different handles", async () => {
  const handles = await Promise.all(
    ["a", "b"].map(async (who) => {
      const body = { name: "Zoé Côté", email: `${who}@example.com`, password: "long enough" };
      return (await (await postJson("sign-up", body)).json()).user.handle;
    }),
  );
  expect(handles.sort()).toEqual(["zoe_cote", expect.stringMatching(/^zoe_cote\d+$/)]);
});

test("bad sign-ins are refused, and Better Auth's other paths are closed", async () => {
  const { email, password } = await backend.signUp();
  const answers = await Promise.all([
    postJson("sign-in", { email, password: "wrong" }),
    postJson("sign-up", { name: "x", email, password }),
    postJson("sign-up", { name: "x", email: "c@example.com", password: "short" }),
    postJson("sign-in", { email, password: "x".repeat(9000) }),
    post("/api/auth/update-user", {}),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([401, 422, 422, 413, 404]);
});

test("a session ends by sign-out or by age, and its bare database token is worthless", async () => {
  const [leaver, idler] = [await backend.signUp(), await backend.signUp()];
  expect(await me(leaver.token.split(".")[0])).toMatchObject(SIGNED_OUT);
  await leaver.call(signOutEndpoint, {});
  expect(await me(leaver.token)).toMatchObject(SIGNED_OUT);

  await dropExpiredSessions(backend.services);
  expect((await me(idler.token)).ok).toBe(true);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 91 * 86_400_000 });
  expect(await me(idler.token).finally(vi.useRealTimers)).toMatchObject(SIGNED_OUT);
});

test("an editor's account opens only by the printed link, whoever signed up first", async () => {
  const early = await backend.signUp();
  for (const email of [early.email, "new-editor@example.com"]) {
    const link = await addEditor(backend.services, email);
    expect((await postJson("sign-in", { email, password: early.password })).status).toBe(401);
    expect((await postJson("sign-up", { ...early, name: "x", email })).status).toBe(422);

    const password = "the editor's password";
    expect((await post(link, { password })).status).toBe(200);
    expect((await post(link, { password: "a second use" })).status).toBe(422);
    const { user } = await (await postJson("sign-in", { email, password })).json();
    expect(user.role).toBe("editor");
  }
  expect(await me(early.token)).toMatchObject(SIGNED_OUT);
});

async function startMailbox() {
  const lines = [];
  const server = createServer((socket) => {
    let reading = false;
    socket.write("220 ready\r\n");
    createInterface(socket).on("line", (line) => {
      if (reading && line !== ".") return lines.push(line);
      reading = line === "DATA";
      socket.write(reading ? "354 go on\r\n" : "250 ok\r\n");
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const text = () => lines.join("\n").replaceAll("=\n", "").replaceAll("=3D", "=");
  return { server, text, url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

test("a mailed link resets the password, and guessing is rate limited", async (context) => {
  const mailbox = await startMailbox();
  const env = { SMTP_URL: mailbox.url, RATE_LIMIT: "on", PUBLIC_URL: "https://wine.example" };
  const mailing = await startBackend({ env });
  context.onTestFinished(() => mailing.stop().then(() => void mailbox.server.close()));
  const { email, call } = await mailing.signUp();

  await post("http://other.example/api/auth/forgot", { email }, mailing);
  await expect.poll(mailbox.text, { timeout: 20_000 }).toContain("ignore this message");
  const [link] = /https:\/\/wine\.example\S+/.exec(mailbox.text());
  await post(link, { password: "my new password" }, mailing);
  expect(await call(meEndpoint, {})).toMatchObject(SIGNED_OUT);

  const statuses = [];
  for (let attempt = 0; attempt < 11; attempt++) {
    const password = attempt === 0 ? "my new password" : "a guess";
    statuses.push((await postJson("sign-in", { email, password }, mailing)).status);
  }
  expect(statuses).toEqual([200, ...Array(9).fill(401), 429]);
});

import { createHash } from "node:crypto";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { meEndpoint, signOutEndpoint } from "@wrs/schemas/account";
import { SMTPServer } from "smtp-server";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { addEditor } from "@/auth/editors";
import { loginByEmail } from "@/auth/logins";
import { passwordLink } from "@/auth/passwords";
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

test("using a password link voids the older ones, which say so and offer another", async () => {
  const { id } = await loginByEmail(backend.db, (await backend.signUp()).email);
  const older = await passwordLink(backend.services, id);
  const newer = await passwordLink(backend.services, id);
  expect(await (await backend.app.request(older)).text()).toContain('type="password"');
  expect((await post(newer, { password: "the owner's choice" })).status).toBe(200);
  for (const link of [older, newer]) {
    const page = await (await backend.app.request(link)).text();
    expect(page).toMatch(/no longer works[^]*href="\/api\/auth\/forgot"/);
    expect(page).not.toContain('type="password"');
    expect((await post(link, { password: "someone else's" })).status).toBe(422);
  }
});

/** A backend with a real SMTP server, which wants a password and has no mailbox for "bounces". */
async function startWithMail(password) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: (auth, _, done) =>
      auth.password === "right" ? done(null, { user: auth.username }) : done(new Error("No")),
    onRcptTo: ({ address }, _, done) => done(/^bounces/.test(address) ? new Error("No") : null),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll("=\r\n", "").replaceAll("=3D", "=");
      mails.push({ to: envelope.rcptTo[0].address, body });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const SMTP_URL = `smtp://wine:${password}@127.0.0.1:${smtp.server.address().port}`;
  const mailing = await startBackend({ env: { SMTP_URL, PUBLIC_URL: "https://wine.example" } });
  onTestFinished(() => mailing.stop().then(() => void smtp.close()));
  const ask = (email) => post("http://other.example/api/auth/forgot", { email }, mailing);
  return { mailing, mails, ask };
}

test("a mailed link resets the password", async () => {
  const { mailing, mails, ask } = await startWithMail("right");
  const { email, call } = await mailing.signUp();
  await ask(email);
  await expect.poll(() => mails, { timeout: 20_000 }).toMatchObject([{ to: email }]);
  const password = "my new password";
  await post(/https:\/\/wine\.example\S+/.exec(mails[0].body)[0], { password }, mailing);
  expect(await call(meEndpoint, {})).toMatchObject(SIGNED_OUT);
  expect((await postJson("sign-in", { email, password }, mailing)).status).toBe(200);
});

test.each([
  ["right", "bounces", "EENVELOPE"],
  ["wrong", "welcome", "EAUTH"],
])("refused mail is logged without its address (%s, %s)", async (password, handle, code) => {
  const { mailing, mails, ask } = await startWithMail(password);
  const logged = vi.spyOn(mailing.services.log, "error").mockImplementation(() => {});
  expect((await ask((await mailing.signUp({ handle })).email)).status).toBe(200);
  await expect
    .poll(() => logged.mock.calls, { timeout: 20_000 })
    .toEqual([[{ code }, "a password link could not be mailed"]]);
  expect(mails).toEqual([]);
});

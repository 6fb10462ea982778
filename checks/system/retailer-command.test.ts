import { afterAll, expect, test } from "vitest";
import { newInstallation } from "../support/built-server";

const installation = newInstallation();
afterAll(() => installation.remove());

const add = (...args: string[]) => installation.run("retailer", "add", ...args);

test("a retailer is added once", async () => {
  expect(await add("corner-wines", "Corner Wines", "ab")).toMatchObject({ status: 0 });
  expect(await add("Corner-Wines", "Another", "BC")).toMatchObject({
    status: 1,
    stderr: 'The slug "corner-wines" is already taken.\n',
  });
});

test.each([
  [["no spaces", "Shop", "BC"], /^A slug has only letters.*\n$/],
  [["shop", "Shop", "Texas"], /^Choose a province.*\n$/],
])("%j is refused in one line", async (args, message) => {
  expect(await add(...args)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});

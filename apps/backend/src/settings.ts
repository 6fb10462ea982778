import { resolve } from "node:path";
import { z } from "zod";
import { Problem } from "@/utils/problem";

const HTTP_URL = "must be an http or https URL";
const httpUrl = z
  .url({ protocol: /^https?$/, error: HTTP_URL })
  .transform((url) => url.replace(/\/+$/, ""));
const httpUrlOrOff = z.union(
  [z.literal("off").transform(() => null), httpUrl],
  `${HTTP_URL}, or "off"`,
);

function wholeNumber(max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
}

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(65_535).default(4700),
  DATA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .prefault("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  BARCODE_SOURCE_URL: httpUrlOrOff.default("https://world.openfoodfacts.org"),
  EXPO_PUSH_URL: httpUrlOrOff.default("https://exp.host"),
  PUBLIC_URL: httpUrl
    .refine((url) => URL.parse(url)?.pathname === "/", "must have no path")
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }).optional(),
  CONTACT_EMAIL: z.email("must be an email address").optional(),
  RATE_LIMIT: z.enum(["on", "off"], 'must be "on" or "off"').default("on"),
  TRUSTED_PROXIES: wholeNumber(10).default(0),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Problem(
    "invalid",
    error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(" "),
  );
}

/** The origin that clients see. */
export function publicUrlOf({ PUBLIC_URL, HOST, PORT }: Settings): string {
  const host = ["0.0.0.0", "::"].includes(HOST) ? "127.0.0.1" : HOST;
  return PUBLIC_URL ?? `http://${host.includes(":") ? `[${host}]` : host}:${PORT}`;
}

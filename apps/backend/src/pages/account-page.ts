import { COLOUR_VARIABLES } from "@wrs/rules/look/colour-variables";
import { html, raw } from "hono/html";
import type { Problem } from "@/utils/problem";

export type Markup = ReturnType<typeof html>;

export interface FormField {
  name: string;
  label: string;
  type: "text" | "email" | "password";
  autocomplete: string;
  hint?: string;
}

export interface FormPage {
  title: string;
  intro: string;
  fields: FormField[];
  button: string;
  links?: { text: string; href: string }[];
}

const STYLE = `
${COLOUR_VARIABLES}
* { box-sizing: border-box }
body { margin: 0; background: var(--background); color: var(--onSurface); font: 1rem/1.5 system-ui, sans-serif }
main { max-width: 28rem; margin: auto; padding: 32px 16px; overflow-wrap: anywhere }
header { color: var(--primary); font-weight: 600; font-size: .8rem; letter-spacing: .08em; text-transform: uppercase }
h1, h2 { font-family: Georgia, serif; line-height: 1.2; margin: 12px 0 8px }
h2 { font-size: 1.2rem; margin-top: 24px }
p, small { color: var(--onSurfaceVariant); margin: 0 0 16px }
form { display: grid; gap: 16px; margin: 24px 0 8px; padding: 20px 16px; border-radius: 12px;
  background: var(--surface); box-shadow: 0 1px 4px var(--shadow) }
label { display: block; font-weight: 600; font-size: .9rem; margin-bottom: 4px }
input, button { width: 100%; min-height: 48px; padding: 0 12px; font: inherit; border-radius: 12px }
input { border: 1px solid var(--outline); background: none; color: inherit }
input[aria-invalid=true] { border: 2px solid var(--error) }
button { border: 0; background: var(--primary); color: var(--onPrimary); font-weight: 600; cursor: pointer }
button:active { opacity: .8 }
a { color: var(--primary) }
nav a { display: block; padding: 10px; text-align: center; font-weight: 600 }
[role=alert] { color: var(--error); margin: 0 }`;

/** The frame of the few pages that the server draws itself. */
export function accountPage(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en-CA">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Wine Review Scanner</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <header>Wine Review Scanner</header>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

function linksMarkup(links: FormPage["links"] = []): Markup {
  return html`<nav>${links.map(({ text, href }) => html`<a href="${href}">${text}</a>`)}</nav>`;
}

export function messagePage(title: string, message: string, links?: FormPage["links"]): Markup {
  return accountPage(
    title,
    html`<p>${message}</p>
      ${linksMarkup(links)}`,
  );
}

function fieldMarkup(field: FormField, typed: unknown, error: string | undefined): Markup {
  const { name, label, type, autocomplete, hint } = field;
  return html`<div>
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${type !== "password" && typeof typed === "string" ? typed : ""}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      aria-invalid="${String(Boolean(error))}"
      aria-describedby="${name}-note"
      required
    />
    <small id="${name}-note" role="${error ? "alert" : "note"}">${error ?? hint}</small>
  </div>`;
}

/** A form that posts to its own address. After a refusal it keeps all that was typed but passwords. */
export function formPage(
  { title, intro, fields, button, links }: FormPage,
  typed: Record<string, unknown> = {},
  problem?: Problem,
): Markup {
  const besideField = fields.some(({ name }) => problem?.fields?.[name]);
  return accountPage(
    title,
    html`<p>${intro}</p>
      <form method="post">
        ${problem && !besideField ? html`<p role="alert">${problem.message}</p>` : ""}
        ${fields.map((field) => fieldMarkup(field, typed[field.name], problem?.fields?.[field.name]))}
        <button>${button}</button>
      </form>
      ${linksMarkup(links)}`,
  );
}

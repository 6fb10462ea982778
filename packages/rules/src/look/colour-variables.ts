import colours from "./colours.json" with { type: "json" };

function declared(roles: Record<string, string>): string {
  return Object.entries(roles)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(" ");
}

const { light, dark, shadow, bottle } = colours;

/** Both themes as CSS variables, for the console and the server's own pages. */
export const COLOUR_VARIABLES = `
:root { color-scheme: light dark; ${declared({ ...light, shadow, redWine: bottle.red })} }
@media (prefers-color-scheme: dark) { :root { ${declared(dark)} } }`;

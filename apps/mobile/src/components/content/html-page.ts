import type { Palette } from "@/styles/theme";

const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** A document in the app's colours, around markup that is already safe. */
export function htmlPage(palette: Palette, body: string): string {
  return `<!doctype html><html lang="en-CA"><head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>
  body { margin: 16px; font: 1rem/1.5 system-ui, sans-serif; font: -apple-system-body; overflow-wrap: anywhere;
         background: ${palette.background}; color: ${palette.onSurface} }
  a, strong { color: ${palette.primary} }
  body > ul { padding: 0; list-style: none }
  body > ul > li { margin: 12px 0; padding: 16px; border-radius: 12px; background: ${palette.surface} }
</style></head><body>${body}</body></html>`;
}

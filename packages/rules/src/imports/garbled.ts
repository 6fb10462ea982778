/** UTF-8 that was read as Windows-1252 and saved again: "RosÃ©". */
const ENCODED_TWICE =
  /Ã[^\p{ASCII}\p{L}]|Ã[ŠŒŽšœžŸˆªµº]|\p{Ll}Ã|(^|[ -])\p{L}?Ã([ -]|$)|Â[°®«»´·]|Â |â€|Å[“’¡¾½]/u;

/** Accents of those two sets, read as Windows-1252: "Ch‰teau RosŽ" and "Chƒteau Ros‚". */
const MACINTOSH_OR_DOS = new RegExp(
  [
    /[\ufffd‰ˆ‡ƒ¤]/u,
    /\p{Ll}[ŽŠŸÕ]|\p{Lu}[ŽŠŸÏÕ]\p{Ll}|\p{Lu}å\p{Lu}|(^| )Ž\p{Ll}*Ž/u,
    /\p{L}‚|‚\p{L}/u,
    /\p{L}[™“”„‹¡¢—]\p{Ll}/u,
    /[aeiu]–[ao]|[aeiou][•‘]\p{Ll}|(^|[ -])…([ -]|$)/u,
  ]
    .map(({ source }) => source)
    .join("|"),
  "u",
);

/** The likely cause, when a name has characters that no name has. */
export function garblingOf(name: string): string | undefined {
  if (/^\p{ASCII}*$/u.test(name)) return undefined;
  if (ENCODED_TWICE.test(name))
    return "The file was probably converted to UTF-8 twice. Export it again from its source.";
  if (MACINTOSH_OR_DOS.test(name))
    return 'The file was probably saved as CSV for Macintosh or MS-DOS. Save it as "CSV UTF-8".';
}

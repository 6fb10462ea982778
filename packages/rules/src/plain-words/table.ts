/** Reads a table written as one row a line, with "|" between its cells. */
export function rowsOf<Row extends (string | undefined)[]>(table: string): Row[] {
  return table
    .trim()
    .split(/\n+/)
    .map((line) => line.split("|").map((cell) => cell.trim()) as Row);
}

/** Reads a list written with commas. "a (b/c) d" stands for "a b d" and "a c d". */
export function itemsOf(list = ""): string[] {
  return list.split(",").flatMap((item) => (item.trim() ? expand(item.trim()) : []));
}

function expand(item: string): string[] {
  const choice = /\(([^)]*)\)/.exec(item);
  if (!choice) return [item];
  return choice[1]!.split("/").flatMap((option) => expand(item.replace(choice[0], option)));
}

export function withPlural(noun: string): [string, string] {
  if (/[^aeiou]y$/.test(noun)) return [noun, `${noun.slice(0, -1)}ies`];
  return [noun, /(s|sh|ch|x)$/.test(noun) ? `${noun}es` : `${noun}s`];
}

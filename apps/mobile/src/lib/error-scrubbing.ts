/** An error's kind and stack frames alone, since a message can quote a note or a token. */
export function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = "" } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join("\n") });
}

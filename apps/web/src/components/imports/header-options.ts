import type { Options } from "@/components/ui/input";

/** A menu of a file's headers. A saved mapping may spell those that it has chosen in another case. */
export function headerOptions(headers: string[], ...chosen: (string | undefined)[]): Options {
  return [...new Set([...headers, ...chosen])].flatMap((name) => (name ? [[name, name]] : []));
}

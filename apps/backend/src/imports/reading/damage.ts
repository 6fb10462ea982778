import { Problem } from "@/utils/problem";
import type { GridRow } from "./grid";

const NUMBER = /^\W{0,3}\d[\d .,]{0,20}\W{0,3}$/;
/** Fewer rows than this don't show how a column is always written. */
const ROWS_TO_SHOW_A_FORM = 8;
const MOST_FORMS = 12;

/**
 * A stray quotation mark joins rows into one cell until the next mark. A cell's own line breaks differ:
 * no later line of it has a whole row's cells, with numbers where the first line has them.
 */
export function refuseSwallowedRows(row: GridRow, separator: string, width: number): void {
  const [first = [], ...later] = row.cells
    .map((cell) => (/[\r\n]/.test(cell) ? cell : cell.replaceAll(separator, " ")))
    .join(separator)
    .split(/\r\n|\r|\n/)
    .map((line) => line.replace(/"[^"]*"/g, (text) => text.replaceAll(separator, " ")))
    .map((line) => line.split(separator));
  if (first.length < width) return;
  const isRow = (cells: string[]): boolean =>
    (cells.length === width || cells.length === first.length) &&
    [first.slice(0, cells.length), first.slice(-cells.length)].some((model) => {
      const underNumbers = cells.filter((_, at) => NUMBER.test(model[at]!));
      return underNumbers.some(Boolean) && underNumbers.every((cell) => !cell || NUMBER.test(cell));
    });
  const overflows = row.cells.findLastIndex(Boolean) >= width;
  if (later.some((cells) => isRow(cells) || (overflows && cells.length >= width)))
    throw new Problem(
      "invalid",
      `A stray quotation mark on line ${row.line} joins the rows down to line ${row.line + later.length} into one. Remove it, or close it on its own line.`,
    );
}

/** How a cell is written: "$1,299.95" and "$7.50" both give "$9.99". */
function formOf(cell: string): string {
  return cell
    .slice(0, 40)
    .replace(/\d+([, ]\d{3})*/, "9")
    .replace(/\d/g, "9");
}

/**
 * Judges a file that ends with no line break. Many whole files do, so its last row is taken as cut
 * only when it stops short of what every other row has: their cells, or the form of their last cell.
 */
export class Ending {
  #last?: GridRow;
  #rowsAbove = 0;
  readonly #widths = new Set<number>();
  readonly #forms = new Set<string>();

  see(row: GridRow): void {
    const above = this.#last?.cells;
    this.#last = row;
    if (!above?.some(Boolean)) return;
    this.#rowsAbove++;
    this.#widths.add(above.length);
    if (this.#forms.size <= MOST_FORMS) this.#forms.add(formOf(above.at(-1)!));
  }

  refuseIfCut(): void {
    if (!this.#last?.cells.some(Boolean)) return;
    const { line, cells } = this.#last;
    const form = formOf(cells.at(-1)!);
    const forms = [...this.#forms];
    const lacksCells =
      this.#rowsAbove > 1 &&
      !this.#widths.has(cells.length) &&
      [...this.#widths].some((width) => width > cells.length);
    const lacksCharacters =
      this.#rowsAbove >= Math.max(ROWS_TO_SHOW_A_FORM, 3 * forms.length) &&
      forms.length <= MOST_FORMS &&
      !forms.includes(form) &&
      forms.some((other) => other.startsWith(form));
    if (lacksCells || lacksCharacters)
      throw new Problem(
        "invalid",
        `The file looks cut short: its last row, on line ${line}, stops before the others do. Get it again or, if that row is whole, end it with a line break.`,
      );
  }
}

import type { Grey } from "../open-photo";

/** A patch of parallel stripes. */
export interface Stripes {
  x: number;
  y: number;
  /** In radians: the direction that crosses them. */
  angle: number;
  /** Half the patch's size, across the stripes and along them. */
  across: number;
  along: number;
}

/** Edge directions are kept as doubled angles, so that both sides of a bar add up. */
interface Cell {
  column: number;
  row: number;
  cos: number;
  sin: number;
  strength: number;
}

const CELLS_PER_EDGE = 40;
const MOST_PATCHES = 3;

function around<T>(grid: T[][], column: number, row: number): T[] {
  return grid
    .slice(Math.max(0, row - 1), row + 2)
    .flatMap((cells) => cells.slice(Math.max(0, column - 1), column + 2));
}

function sum<T>(items: T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

function cellsOf({ pixels, width, height }: Grey, side: number): Cell[][] {
  const grid = Array.from({ length: Math.floor((height - 2) / side) }, (_, row) =>
    Array.from({ length: Math.floor((width - 2) / side) }, (_, column) => {
      let [cos, sin, energy] = [0, 0, 0];
      for (let y = row * side + 1; y <= (row + 1) * side; y++) {
        for (let at = y * width + column * side + 1, end = at + side; at < end; at++) {
          const falling = pixels[at + width + 1]! - pixels[at - width - 1]!;
          const rising = pixels[at - width + 1]! - pixels[at + width - 1]!;
          const dx = 10 * (pixels[at + 1]! - pixels[at - 1]!) + 3 * (falling + rising);
          const dy = 10 * (pixels[at + width]! - pixels[at - width]!) + 3 * (falling - rising);
          // Weighing by size rather than its square lets many faint edges beat one bold one.
          const size = Math.sqrt(dx * dx + dy * dy) + 1;
          cos += (dx * dx - dy * dy) / size;
          sin += (2 * dx * dy) / size;
          energy += size;
        }
      }
      return { column, row, cos, sin, energy };
    }),
  );
  return grid.map((cells) =>
    cells.map(({ column, row }) => {
      const near = around(grid, column, row);
      const [cos, sin] = [sum(near, (cell) => cell.cos), sum(near, (cell) => cell.sin)];
      return {
        column,
        row,
        cos,
        sin,
        strength: (cos ** 2 + sin ** 2) / sum(near, (cell) => cell.energy),
      };
    }),
  );
}

function stripesOf(patch: Cell[], side: number): Stripes {
  const angle =
    Math.atan2(
      sum(patch, ({ sin }) => sin),
      sum(patch, ({ cos }) => cos),
    ) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const span = (place: (cell: Cell) => number): [middle: number, half: number] => {
    const [low, high] = [Math.min(...patch.map(place)), Math.max(...patch.map(place))];
    return [((low + high) / 2) * side, ((high - low + 1) / 2) * side];
  };
  const [u, across] = span(({ column, row }) => column * cos + row * sin);
  const [v, along] = span(({ column, row }) => row * cos - column * sin);
  return { x: u * cos - v * sin + side / 2, y: u * sin + v * cos + side / 2, angle, across, along };
}

function areParallel(a: Cell, b: Cell): boolean {
  return Math.cos(Math.atan2(a.sin, a.cos) - Math.atan2(b.sin, b.cos)) > 0.8;
}

/** The likeliest places for a barcode, at any angle, best first. */
export function locateStripes(picture: Grey): Stripes[] {
  const side = Math.max(6, Math.round(Math.max(picture.width, picture.height) / CELLS_PER_EDGE));
  const grid = cellsOf(picture, side);
  const taken = new Set<Cell>();
  const patches: Cell[][] = [];
  for (const seed of grid.flat().sort((a, b) => b.strength - a.strength)) {
    if (taken.has(seed)) continue;
    const patch = [seed];
    taken.add(seed);
    for (const { column, row } of patch) {
      for (const cell of around(grid, column, row)) {
        if (taken.has(cell) || !areParallel(cell, seed) || cell.strength < seed.strength / 4)
          continue;
        taken.add(cell);
        patch.push(cell);
      }
    }
    if (patches.push(patch) === MOST_PATCHES * 4) break;
  }
  const weightOf = (patch: Cell[]): number => sum(patch, ({ strength }) => strength ** 2);
  return patches
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, MOST_PATCHES)
    .map((patch) => stripesOf(patch, side));
}

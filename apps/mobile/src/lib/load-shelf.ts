import type * as Shelf from "./shelf";

/** The shelf's code is no part of the app's start, nor of the browser's first load. */
export function loadShelf(): Promise<typeof Shelf> {
  return import("./shelf");
}

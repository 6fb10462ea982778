import { createStore, get, promisifyRequest } from "idb-keyval";

const shelf = createStore("shelf", "files");

export function readShelfFile(name: string): Promise<string | undefined> {
  return get<string>(name, shelf);
}

export function replaceShelfFiles(files: [name: string, text: string][]): Promise<void> {
  return shelf("readwrite", (store) => {
    store.clear();
    for (const [name, text] of files) store.put(text, name);
    return promisifyRequest(store.transaction);
  });
}

export * from "@/vision/barcodes/tasks";
// Piscina loads the default export when a thread starts.
export { readOnce as default } from "@/vision/barcodes/tasks";

export * from "@/vision/labels/index-tasks";
// Piscina loads the default export when a thread starts.
export { learn as default } from "@/vision/labels/index-tasks";

export * from "@/vision/labels/matching-tasks";
// Piscina loads the default export when a thread starts.
export { describeLabel as default } from "@/vision/labels/matching-tasks";

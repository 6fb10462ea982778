/** Flavours whose names explain nothing. Each meaning follows "It has". */
export const FLAVOUR_MEANINGS: Record<string, string> = {
  "wet stone": "a cool, clean edge, like the smell of rain on rocks",
  "pencil lead": "a dark, woody smell, like a freshly sharpened pencil",
  chalk: "a clean, powdery edge, like a dusty blackboard",
  iron: "a faint tang of metal, like rare meat",
  tar: "a dark, smoky smell, like a newly paved road",
  dust: "a smell like a dirt road in summer",
  quince: "a taste between apple and pear",
  balsamic: "a dark, tangy smell, like sweet vinegar and pine",
  gasoline: "an oily smell that is prized in older Riesling",
};

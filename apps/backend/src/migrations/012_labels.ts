import { ddl } from "./ddl";

export const labels = ddl(``);

import { ddl } from "./ddl";

export const search = ddl(``);

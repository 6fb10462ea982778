import { ddl } from "./ddl";

export const social = ddl(``);

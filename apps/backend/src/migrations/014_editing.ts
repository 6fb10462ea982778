import { ddl } from "./ddl";

export const editing = ddl(``);

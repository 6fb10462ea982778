import { ddl } from "./ddl";

export const imports = ddl(``);

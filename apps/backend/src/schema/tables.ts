import type { CatalogueTables } from "./catalogue";
import type { ReviewTables } from "./reviews";
import type { PriceTables } from "./prices";
import type { AccountTables } from "./accounts";
import type { CellarTables } from "./cellar";
import type { StoreTables } from "./stores";
import type { ContentTables } from "./content";
import type { ScanningTables } from "./scanning";
import type { OperationTables } from "./operations";
import type { ImportTables } from "./imports";
import type { SearchTables } from "./search";
import type { LabelTables } from "./labels";
import type { SocialTables } from "./social";
import type { EditingTables } from "./editing";
import type { NamingTables } from "./namings";

export type Tables = CatalogueTables &
  ReviewTables &
  PriceTables &
  AccountTables &
  CellarTables &
  StoreTables &
  ContentTables &
  ScanningTables &
  OperationTables &
  ImportTables &
  SearchTables &
  LabelTables &
  SocialTables &
  EditingTables &
  NamingTables;

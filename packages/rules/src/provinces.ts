import type { Province } from "@wrs/schemas/province";

export interface ProvinceFacts {
  name: string;
  legalAge: number;
  timeZone: string;
}

export const PROVINCE_FACTS: Record<Province, ProvinceFacts> = {
  BC: { name: "British Columbia", legalAge: 19, timeZone: "America/Vancouver" },
  AB: { name: "Alberta", legalAge: 18, timeZone: "America/Edmonton" },
  SK: { name: "Saskatchewan", legalAge: 19, timeZone: "America/Regina" },
  MB: { name: "Manitoba", legalAge: 18, timeZone: "America/Winnipeg" },
  ON: { name: "Ontario", legalAge: 19, timeZone: "America/Toronto" },
  QC: { name: "Quebec", legalAge: 18, timeZone: "America/Toronto" },
  NB: { name: "New Brunswick", legalAge: 19, timeZone: "America/Moncton" },
  NS: { name: "Nova Scotia", legalAge: 19, timeZone: "America/Halifax" },
  PE: { name: "Prince Edward Island", legalAge: 19, timeZone: "America/Halifax" },
  NL: { name: "Newfoundland and Labrador", legalAge: 19, timeZone: "America/St_Johns" },
  YT: { name: "Yukon", legalAge: 19, timeZone: "America/Whitehorse" },
  NT: { name: "Northwest Territories", legalAge: 19, timeZone: "America/Edmonton" },
  NU: { name: "Nunavut", legalAge: 19, timeZone: "America/Iqaluit" },
};

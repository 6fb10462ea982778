import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";

export interface DatedRules {
  effectiveFrom: string;
  rules: RetailerRules;
}

/** The day on a retailer's first rules: earlier than any price. */
const FROM_THE_START = "2000-01-01";

const GST = { name: "GST", percent: 5 };
const hst = (percent: number): RetailerRules["taxes"] => [{ name: "HST", percent }];
const deposit = (cents: number, fromMl = 0): RetailerRules["deposits"][number] => ({
  fromMl,
  cents,
});

// Wine has its own rate in BC and Saskatchewan, so general sales-tax tables don't apply.
const CHARGES: Record<Province, Pick<RetailerRules, "taxes" | "deposits">> = {
  BC: { taxes: [GST, { name: "Liquor PST", percent: 10 }], deposits: [deposit(10)] },
  AB: { taxes: [GST], deposits: [deposit(10), deposit(25, 1001)] },
  SK: {
    taxes: [GST, { name: "Liquor tax", percent: 10 }],
    deposits: [deposit(20), deposit(40, 1000)],
  },
  MB: { taxes: [GST, { name: "RST", percent: 7 }], deposits: [] },
  ON: { taxes: hst(13), deposits: [deposit(10), deposit(20, 631)] },
  QC: { taxes: [GST, { name: "QST", percent: 9.975 }], deposits: [] },
  NB: { taxes: hst(15), deposits: [] },
  NS: { taxes: hst(15), deposits: [deposit(10), deposit(20, 501)] },
  PE: { taxes: hst(15), deposits: [] },
  NL: { taxes: hst(15), deposits: [deposit(20)] },
  YT: { taxes: [GST], deposits: [deposit(10), deposit(35, 750)] },
  NT: { taxes: [GST], deposits: [deposit(10), deposit(25, 1001)] },
  NU: { taxes: [GST], deposits: [] },
};

const LATER_CHARGES: Partial<Record<Province, Record<string, Partial<RetailerRules>>>> = {
  NS: { "2025-04-01": { taxes: hst(14) } },
};

/** What holds for any shop in a province, which is too little for a till estimate. */
export function provinceRules(province: Province): RetailerRules {
  return {
    timeZone: PROVINCE_FACTS[province].timeZone,
    programme: null,
    ...CHARGES[province],
    includesTax: null,
    includesDeposit: null,
    confirmed: false,
  };
}

export function startingRules(
  province: Province,
  known: Partial<RetailerRules> = {},
): DatedRules[] {
  return Object.entries({ [FROM_THE_START]: {}, ...LATER_CHARGES[province] }).map(
    ([effectiveFrom, change]) => ({
      effectiveFrom,
      rules: { ...provinceRules(province), ...change, ...known },
    }),
  );
}

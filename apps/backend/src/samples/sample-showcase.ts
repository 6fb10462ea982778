import { PROVINCES } from "@wrs/schemas/province";
import { SAMPLE_BOTTLES } from "./sample-bottles";
import type { SampleFamily } from "./sample-family";

/** The invented wines behind SAMPLE_BOTTLES. */
export const SHOWCASE_FAMILIES: SampleFamily[] = [
  {
    code: 1,
    name: SAMPLE_BOTTLES.onSale.name,
    producer: "Quillfeather Estate",
    style: "red",
    region: "Okanagan Valley",
    country: "Canada",
    grape: "Pinot Noir",
    reviews: [
      {
        year: 2023,
        score: 92,
        text: "Ripe cherry and raspberry lead, with a little cinnamon and forest floor behind them. It is dry and medium-bodied, with silky tannins, fresh acidity and a long finish. Lovely with roast salmon. Drink now through 2031.",
      },
      {
        year: 2023,
        score: 91,
        text: "A graceful Pinot, all red cherry and violets, with gentle oak that never gets in the way. Smooth, fresh and hard to put down.",
      },
      {
        year: 2022,
        score: 90,
        text: "A warm year shows in the plum and black cherry fruit. Medium-bodied and supple, with a touch of vanilla and a soft, spicy finish. Drink now through 2029.",
      },
      {
        year: 2021,
        score: 88,
        text: "Light-bodied and tart, with cranberry, strawberry and dried herbs. A simple, refreshing wine that is best served slightly cool.",
      },
    ],
    listings: [
      {
        year: 2023,
        dollars: 28,
        offers: [
          { in: ["ON", "QC"], dollarsOff: 4, points: 200 },
          { in: ["BC", "AB", "SK", "MB", "NB", "NS", "PE", "NL", "YT", "NT", "NU"], dollarsOff: 4 },
        ],
      },
      { year: 2023, dollars: 52, size: { sizeMl: 1500, pack: 1 }, in: ["BC", "AB", "ON", "QC"] },
      { year: 2023, dollars: 30, atCornerShop: true, seenDaysAgo: 9, in: ["BC", "AB", "ON"] },
    ],
  },
  {
    code: 2,
    name: SAMPLE_BOTTLES.bonusPoints.name,
    producer: "Marrowstone & Wren",
    style: "white",
    region: "Niagara Peninsula",
    country: "Canada",
    grape: "Riesling",
    reviews: [
      {
        year: 2024,
        score: 91,
        text: "Lime, green apple and white peach, with a streak of wet stone. Off-dry and light-bodied, its sweetness is balanced by racy acidity. A natural with spicy noodles.",
        editorSummary:
          "Zesty and a little sweet, like biting into a green apple. It tastes of lime and peach, and it loves spicy food.",
      },
      {
        year: 2023,
        score: 89,
        text: "Off-dry and juicy, with peach, lemon and a touch of honey. Softer than usual, but still crisp at the end.",
      },
    ],
    listings: [{ year: 2024, dollars: 19, offers: [{ in: [...PROVINCES], points: 300 }] }],
  },
  {
    code: 3,
    name: SAMPLE_BOTTLES.otherYear.name,
    producer: "Podere Lunastorta",
    style: "red",
    region: "Tuscany",
    country: "Italy",
    grape: "Sangiovese",
    reviews: [
      {
        year: 2019,
        score: 93,
        text: "Sour cherry, leather and dried herbs fill the glass. Dry and medium-bodied, with firm tannins and bright acidity that call for food. Drink from 2025 through 2034.",
      },
      {
        year: 2017,
        score: 89,
        text: "Baked cherry and tobacco from a hot summer. Full-bodied and a little rustic, with chewy tannins.",
      },
    ],
    listings: [{ year: 2022, dollars: 27 }],
  },
  {
    code: 4,
    name: SAMPLE_BOTTLES.yearNotStated.name,
    producer: "Finca Tres Vientos Quietos",
    style: "red",
    region: "Mendoza",
    country: "Argentina",
    grape: "Malbec",
    reviews: [
      {
        year: 2022,
        score: 89,
        text: "Plush blackberry and plum with cocoa and violets. Full-bodied and smooth, with soft tannins. A lot of wine for the money.",
      },
    ],
    listings: [{ year: null, dollars: 16, offers: [{ in: ["AB", "MB", "ON"], dollarsOff: 2 }] }],
  },
  {
    code: 5,
    name: SAMPLE_BOTTLES.unreviewed.name,
    producer: "Godwit Spit Wines",
    style: "white",
    region: "Marlborough",
    country: "New Zealand",
    grape: "Sauvignon Blanc",
    reviews: [],
    listings: [{ year: 2025, dollars: 18 }],
  },
  {
    code: 6,
    name: SAMPLE_BOTTLES.nonVintage.name,
    producer: "Fogbell Cellars",
    style: "sparkling",
    region: "Annapolis Valley",
    country: "Canada",
    grape: "Chardonnay",
    reviews: [
      {
        year: "NV",
        score: 92,
        text: "Fine bubbles carry green apple, lemon and toasted brioche. Bone dry and crisp, with a salty, lingering finish. Open it with oysters.",
      },
    ],
    listings: [
      { year: "NV", dollars: 34, offers: [{ in: ["NS", "NB", "PE", "NL"], dollarsOff: 5 }] },
      { year: "NV", dollars: 42, size: { sizeMl: 200, pack: 4 }, in: ["BC", "ON", "NS"] },
    ],
  },
  {
    code: 7,
    name: SAMPLE_BOTTLES.twoWines.name,
    producer: "Second Helping Wine Co.",
    style: "red",
    region: "Okanagan Valley",
    country: "Canada",
    grape: "Merlot",
    reviews: [
      {
        year: "NV",
        score: 85,
        text: "Soft, easy plum and cherry fruit with a hint of vanilla. Medium-bodied and simple, and just right for pizza night.",
      },
    ],
    listings: [
      { year: "NV", dollars: 12 },
      { year: "NV", dollars: 36, size: { sizeMl: 3000, pack: 1 } },
    ],
  },
  {
    code: 7,
    name: SAMPLE_BOTTLES.twoWines.name,
    producer: "Second Helping Wine Co.",
    style: "white",
    region: "Okanagan Valley",
    country: "Canada",
    grape: "Pinot Gris",
    reviews: [
      {
        year: "NV",
        score: 84,
        text: "Pear and melon in a light-bodied, off-dry style. Pleasant when cold, though the finish is short.",
      },
    ],
    listings: [{ year: "NV", dollars: 12 }],
  },
  {
    code: 8,
    name: SAMPLE_BOTTLES.onlyInBc.name,
    producer: "Ninepine Ridge",
    style: "red",
    region: "Similkameen Valley",
    country: "Canada",
    grape: "Syrah",
    reviews: [
      {
        year: 2022,
        score: 94,
        text: "Blackberry, black pepper and smoked meat, with sage at the edges. Full-bodied and dry, with firm tannins and a very long finish. Best from 2027 through 2036.",
      },
      {
        year: 2020,
        score: 92,
        text: "Dark plum, olive and black pepper. Rich and smoky, and already smooth enough to open.",
      },
    ],
    listings: [{ year: 2022, dollars: 45, in: ["BC"] }],
  },
  {
    code: 9,
    name: SAMPLE_BOTTLES.oldPrice.name,
    producer: "Quinta da Garça Lenta",
    style: "fortified",
    region: "Douro",
    country: "Portugal",
    reviews: [
      {
        year: "NV",
        score: 91,
        text: "Caramel, walnut and dried fig, lifted by orange peel. Sweet, rich and smooth, with a warming finish. Pour a small glass with blue cheese.",
      },
    ],
    listings: [{ year: "NV", dollars: 38, seenDaysAgo: 70 }],
  },
];

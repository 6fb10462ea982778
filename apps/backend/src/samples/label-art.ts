import { createHash } from "node:crypto";
import { createRequire } from "node:module";
import opentype, { type Font } from "opentype.js";
import sharp from "sharp";

export interface LabelWording {
  producer: string;
  name: string;
  /** The year, or what stands in its place. */
  year: string;
  region: string;
}

/** Paper, ink and accent. */
const PALETTES = [
  ["#F6EFE0", "#2B1B1E", "#8A2338"],
  ["#FBF8F1", "#1E2F3A", "#A87B2D"],
  ["#1F2B3D", "#F4EBD6", "#D2A653"],
  ["#54182B", "#F8ECDD", "#E0B26B"],
  ["#E9EEDF", "#22362A", "#5F7F45"],
  ["#F7E3DC", "#44202B", "#BC5B55"],
  ["#1D1B1B", "#F1E9DC", "#C9764A"],
  ["#1E3B34", "#F3EFDF", "#CDB56E"],
] as const;
const TITLE_FACES = [
  "600SemiBold",
  "400Regular_Italic",
  "900Black",
  "700Bold_Italic",
  "400Regular",
];

const fonts = new Map<string, Font>();

/** Text is drawn as outlines from a packaged font, so that it looks the same on every machine. */
function fontOf(face: string): Font {
  const file = `@expo-google-fonts/fraunces/${face}/Fraunces_${face}.ttf`;
  if (!fonts.has(face))
    fonts.set(face, opentype.loadSync(createRequire(import.meta.url).resolve(file)));
  return fonts.get(face)!;
}

function line(text: string, face: string, size: number, y: number, fill: string): string {
  const font = fontOf(face);
  const width = font.getAdvanceWidth(text, 1);
  const fitted = Math.min(size, 380 / width);
  return `<path fill="${fill}" d="${font.getPath(text, 240 - (width * fitted) / 2, y, fitted).toPathData(1)}"/>`;
}

function repeat(times: number, draw: (turn: number) => string): string {
  return Array.from({ length: times }, (_, turn) => draw(turn)).join("");
}

/** Each is drawn about the origin. `roll` gives the same fraction for the same number. */
const EMBLEMS: ((roll: (which: number) => number, ink: string, accent: string) => string)[] = [
  function hills(roll, ink, accent) {
    const ridge = (row: number): string =>
      repeat(
        7,
        (peak) => `${peak * 50 - 150},${row * 19 + 5 - roll(row * 7 + peak) * (60 - row * 12)} `,
      );
    return `<circle cx="${roll(40) * 180 - 90}" cy="-52" r="24" fill="${accent}"/>${repeat(4, (row) => `<polygon points="-150,76 ${ridge(row)} 150,76" fill="${row % 2 ? accent : ink}" opacity="${0.45 + row * 0.18}"/>`)}`;
  },
  function grapes(roll, ink, accent) {
    const bunch = repeat(5, (row) =>
      repeat(
        5 - row,
        (berry) =>
          `<circle cx="${(berry - 2 + row / 2) * 27}" cy="${row * 23 - 28}" r="${9 + roll(row * 5 + berry) * 4}" fill="${roll(30 + row * 5 + berry) > 0.4 ? accent : ink}"/>`,
      ),
    );
    return `${bunch}<path d="M0-42q-4-24 14-36M6-58q34-30 62-2q-30 20-62 2" fill="none" stroke="${ink}" stroke-width="3"/>`;
  },
  function rosette(roll, ink, accent) {
    return repeat(3, (ring) => {
      const petals = 7 + Math.floor(roll(ring) * 9);
      return repeat(
        petals,
        (petal) =>
          `<ellipse cy="${64 - ring * 23}" rx="${4 + roll(ring + 5) * 6}" ry="${14 - ring * 2}" transform="rotate(${(360 * petal) / petals})" fill="${ring % 2 ? ink : accent}"/>`,
      );
    });
  },
  function village(roll, ink, accent) {
    return repeat(7, (house) => {
      const [x, top] = [house * 38 - 131, 30 - roll(house) * 80];
      return `<path d="M${x} 72V${top}l17-${12 + roll(house + 9) * 20}L${x + 34} ${top}V72zm12 ${top - 64}v16h10v-16z" fill-rule="evenodd" fill="${roll(house + 20) > 0.5 ? accent : ink}"/>`;
    });
  },
];

/** A JPEG marked as a sample. The producer and name choose the design, so a wine's years share one. */
export function drawSampleLabel({ producer, name, year, region }: LabelWording): Promise<Buffer> {
  const dice = createHash("sha512").update(`${producer}/${name}`).digest();
  const choose = <T>(options: readonly T[], die: number): T =>
    options[dice[die]! % options.length]!;
  const [paper, ink, accent] = choose(PALETTES, 63);
  const words = name.split(" ");
  const half = Math.ceil(words.length / 2);
  const title =
    name.length > 14 && words.length > 1
      ? [words.slice(0, half).join(" "), words.slice(half).join(" ")]
      : [name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <rect width="480" height="640" fill="${paper}"/>
    <rect x="18" y="18" width="444" height="604" rx="${choose([0, 14, 40], 62)}" fill="none" stroke="${accent}" stroke-width="3"/>
    ${line(producer.toUpperCase(), "600SemiBold", 27, 84, ink)}
    <g transform="translate(240 196)">${choose(EMBLEMS, 61)((which) => dice[which]! / 256, ink, accent)}</g>
    ${title.map((text, row) => line(text, choose(TITLE_FACES, 60), 52, 402 - title.length * 28 + row * 56, ink)).join("")}
    ${line(region, "400Regular_Italic", 23, 452, ink)}
    ${line(year, "600SemiBold", 46, 524, ink)}
    <rect x="176" y="558" width="128" height="34" rx="17" fill="${ink}"/>
    ${line("SAMPLE", "600SemiBold", 20, 582, paper)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

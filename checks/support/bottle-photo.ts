import sharp from "sharp";
import type { Random } from "./random";

/** How a picture stuck on a bottle is photographed. Angles are in degrees. */
export interface Shot {
  /** The share of the photo's width that the picture would take if it were flat. */
  fill: number;
  /** How far the picture reaches round the bottle. */
  wrap: number;
  /** The bottle turned about its own axis, leaning towards the camera, and tilted in the frame. */
  turn: number;
  lean: number;
  tilt: number;
  /** 1 is a bright aisle. */
  light: number;
  /** From 0 to 1, where 1 burns a patch out. */
  glare: number;
  /** Standard deviations, in pixels and in grey levels. */
  blur: number;
  noise: number;
}

const [WIDTH, HEIGHT] = [768, 1024];
const GLASS = 28;
/** In widths of the picture. */
const CAMERA_DISTANCE = 3;

export function between(random: Random, low: number, high: number): number {
  return low + random.next() * (high - low);
}

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Three pictures side by side on each of two shelves, out of focus. */
async function shelvesOf(neighbours: Buffer[]): Promise<Buffer> {
  const [width, height] = [WIDTH / 3, HEIGHT / 2];
  const shelves = Buffer.alloc(WIDTH * HEIGHT, 110);
  for (const [place, picture] of neighbours.slice(0, 6).entries()) {
    const tile = await sharp(picture).resize(width, height).blur(1.2).greyscale().raw().toBuffer();
    const corner = Math.floor(place / 3) * height * WIDTH + (place % 3) * width;
    for (let row = 0; row < height; row++)
      tile.copy(shelves, corner + row * WIDTH, row * width, (row + 1) * width);
  }
  return shelves;
}

/** Traces a phone's grey JPEG of `picture` on a cylinder, in front of `neighbours`. */
export async function photographBottle(
  picture: Buffer,
  shot: Shot,
  random: Random,
  neighbours: Buffer[] = [],
): Promise<Buffer> {
  const { data: print, info } = await sharp(picture)
    .resize(Math.round(WIDTH * shot.fill * 1.5))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scene = await shelvesOf(neighbours);
  const radius = 1 / radians(shot.wrap);
  const focal = WIDTH * shot.fill * CAMERA_DISTANCE;
  const [centreX, centreY] = [
    WIDTH * between(random, 0.46, 0.54),
    HEIGHT * between(random, 0.44, 0.56),
  ];
  const [glareX, glareY] = [between(random, -0.35, 0.35), between(random, -0.3, 0.3)];
  const [cosTilt, sinTilt] = [Math.cos(radians(shot.tilt)), Math.sin(radians(shot.tilt))];
  const [cosLean, sinLean] = [Math.cos(radians(shot.lean)), Math.sin(radians(shot.lean))];
  const [eyeY, eyeZ] = [-CAMERA_DISTANCE * sinLean, -CAMERA_DISTANCE * cosLean - radius];

  for (let at = 0; at < scene.length; at++) {
    const [right, down] = [
      ((at % WIDTH) - centreX) / focal,
      (Math.floor(at / WIDTH) - centreY) / focal,
    ];
    const [rayX, upright] = [right * cosTilt + down * sinTilt, down * cosTilt - right * sinTilt];
    const [rayY, rayZ] = [upright * cosLean + sinLean, cosLean - upright * sinLean];
    const square = rayX ** 2 + rayZ ** 2;
    const reach = (eyeZ * rayZ) ** 2 - square * (eyeZ ** 2 - radius ** 2);
    let tone = scene[at]!;
    if (reach > 0) {
      const depth = (-eyeZ * rayZ - Math.sqrt(reach)) / square;
      const round = Math.atan2(rayX * depth, -eyeZ - rayZ * depth);
      const [x, y] = [(round - radians(shot.turn)) * radius, eyeY + rayY * depth];
      const [u, v] = [(x + 0.5) * info.width, y * info.width + info.height / 2];
      tone = GLASS;
      if (u >= 0 && v >= 0 && u < info.width - 1 && v < info.height - 1) {
        const [corner, du, dv] = [Math.floor(v) * info.width + Math.floor(u), u % 1, v % 1];
        const top = print[corner]! * (1 - du) + print[corner + 1]! * du;
        const bottom =
          print[corner + info.width]! * (1 - du) + print[corner + info.width + 1]! * du;
        tone = top * (1 - dv) + bottom * dv;
      }
      const shine =
        shot.glare * Math.exp(-(((x - glareX) / 0.05) ** 2) - ((y - glareY) / 0.3) ** 2);
      tone = tone * (0.4 + 0.55 * Math.cos(round - 0.3)) + (shine * 255) / shot.light;
    }
    scene[at] = Math.min(255, tone * shot.light);
  }

  const raw = { width: WIDTH, height: HEIGHT, channels: 1 } as const;
  const blurred = await sharp(scene, { raw })
    .blur({ sigma: shot.blur, precision: "float", minAmplitude: 0.01 })
    .greyscale()
    .raw()
    .toBuffer();
  const grainy = new Uint8ClampedArray(blurred).map(
    (tone) => tone + (random.next() - 0.5) * shot.noise * Math.sqrt(12),
  );
  return sharp(grainy, { raw }).jpeg({ quality: 75 }).toBuffer();
}

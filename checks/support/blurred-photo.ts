import { greyPhoto } from "@wrs/backend/vision/open-photo";
import sharp, { type Kernel } from "sharp";
import { between } from "./bottle-photo";
import type { Random } from "./random";

const EDGE = 640;

/** Spreads each point evenly over a shape. `depthIn` is how far inside it a place lies, in pixels. */
function spreadOver(reach: number, depthIn: (x: number, y: number) => number): Kernel {
  const half = Math.ceil(reach);
  const side = 2 * half + 1;
  const weights = Array.from({ length: side * side }, (_, at) => {
    const depth = depthIn((at % side) - half, Math.floor(at / side) - half);
    return Math.round(16 * Math.min(1, Math.max(0, depth + 0.5)));
  });
  return { width: side, height: side, kernel: weights };
}

function defocus(radius: number): Kernel {
  return spreadOver(radius, (x, y) => radius - Math.hypot(x, y));
}

function shake(reach: number, angle: number): Kernel {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return spreadOver(reach, (x, y) =>
    Math.min(reach - Math.abs(x * cos + y * sin), 0.5 - Math.abs(y * cos - x * sin)),
  );
}

/** The photo as a poor camera would take it: out of focus, shaken, small, grainy and compressed. */
export async function blurredCopy(photo: Buffer, random: Random): Promise<Buffer> {
  const sized = await sharp(photo).resize(EDGE, EDGE, { fit: "inside" }).removeAlpha().toBuffer();
  const unfocused = await sharp(sized)
    .convolve(defocus(between(random, 2, 7)))
    .png()
    .toBuffer();
  const shaken = await sharp(unfocused)
    .convolve(shake(between(random, 1, 7), between(random, 0, Math.PI)))
    .toBuffer();
  const { pixels, width, height } = await greyPhoto(shaken, random.int(EDGE / 2, EDGE));
  const grain = between(random, 2, 10);
  const grainy = Uint8ClampedArray.from(
    pixels,
    (tone) => tone + grain * (random.next() - random.next()),
  );
  return sharp(grainy, { raw: { width, height, channels: 1 } })
    .jpeg({ quality: random.int(50, 90) })
    .toBuffer();
}

import { INK, PALETTE } from './palette';

type Rgb = [red: number, green: number, blue: number];

export function toRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function toHex(channels: readonly number[]): string {
  const pairs = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${pairs.join('').toUpperCase()}`;
}

/** `color` laid over `ground` at the given opacity. */
export function blend(color: string, ground: string, opacity: number): string {
  const [top, bottom] = [toRgb(color), toRgb(ground)];
  return toHex(([0, 1, 2] as const).map((at) => top[at] * opacity + bottom[at] * (1 - opacity)));
}

function toLinearRgb(hex: string): Rgb {
  const linearize = (channel: number) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = toRgb(hex);
  return [linearize(red), linearize(green), linearize(blue)];
}

function luminance(hex: string): number {
  const [red, green, blue] = toLinearRgb(hex);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function inkOn(ground: string): string {
  return contrast(INK.dark, ground) >= contrast(INK.light, ground) ? INK.dark : INK.light;
}

/** Whether a shape of this colour would melt into the ground without an outline. */
export function needsOutline(color: string, ground: string): boolean {
  return contrast(color, ground) < 1.55;
}

/** Reads three or six hex digits, with or without `#`. */
export function parseHex(typed: string): string | undefined {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(typed.trim().toUpperCase())?.[1];
  return digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

function toOklab(hex: string): [lightness: number, a: number, b: number] {
  const [red, green, blue] = toLinearRgb(hex);
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  return [
    0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  ];
}

/** The perceptual distance in Oklab: 1 from black to white, and about 0.02 when just noticeable. */
export function measureColorDistance(first: string, second: string): number {
  const [from, to] = [toOklab(first), toOklab(second)];
  return Math.hypot(from[0] - to[0], from[1] - to[1], from[2] - to[2]);
}

/** The palette colour that is furthest from its nearest neighbour among those in use. */
export function leastLikeColor(inUse: readonly string[]): string {
  const measureMinDistance = (color: string) =>
    Math.min(...inUse.map((used) => measureColorDistance(color, used)));
  return Object.values(PALETTE).reduce((best, color) =>
    measureMinDistance(color) > measureMinDistance(best) ? color : best,
  );
}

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

function luminance(hex: string): number {
  const linear = (channel: number) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = toRgb(hex);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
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

/** How different two colours look. The eye weighs green most. */
function distance(first: string, second: string): number {
  const [a, b] = [toRgb(first), toRgb(second)];
  return 3 * (a[0] - b[0]) ** 2 + 4 * (a[1] - b[1]) ** 2 + 2 * (a[2] - b[2]) ** 2;
}

/** The palette colour that is furthest from its nearest neighbour among those in use. */
export function leastLikeColor(inUse: readonly string[]): string {
  const apartness = (color: string) => Math.min(...inUse.map((used) => distance(color, used)));
  return Object.values(PALETTE).reduce((best, color) =>
    apartness(color) > apartness(best) ? color : best,
  );
}

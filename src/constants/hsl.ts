import { toHex, toRgb } from './colorMath';

/** Hue in degrees, saturation and lightness in percent. */
interface Hsl {
  hue: number;
  saturation: number;
  lightness: number;
}

export function hslToHex({ hue, saturation, lightness }: Hsl): string {
  const swing = (saturation / 100) * Math.min(lightness, 100 - lightness);
  return toHex(
    [0, 8, 4].map((offset) => {
      const sector = (offset + hue / 30) % 12;
      return 2.55 * (lightness - swing * Math.max(-1, Math.min(sector - 3, 9 - sector, 1)));
    }),
  );
}

export function hexToHsl(hex: string): Hsl {
  const [red, green, blue] = toRgb(hex);
  const [high, low] = [Math.max(red, green, blue), Math.min(red, green, blue)];
  const chroma = high - low;
  const lightness = (high + low) / 5.1;
  if (chroma === 0) return { hue: 0, saturation: 0, lightness };
  const sector =
    high === red
      ? (green - blue) / chroma
      : high === green
        ? (blue - red) / chroma + 2
        : (red - green) / chroma + 4;
  return {
    hue: (sector * 60 + 360) % 360,
    saturation: (100 * chroma) / (255 - Math.abs(high + low - 255)),
    lightness,
  };
}

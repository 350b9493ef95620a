import { colord } from 'colord';

/** For each harmony, the hue rotations, in degrees, of the colors that accompany the base color. */
export const HARMONY_ROTATIONS = { complementary: [180], triadic: [120, 240], analogous: [-30, 30], monochromatic: [] };

/** For each harmony, the four colors after the base: a hue rotation, and a mix toward white (up to 1) or black (-1). */
const HARMONY_VARIANTS = {
  complementary: [
    [0, 0.55],
    [0, -0.3],
    [180, 0],
    [180, -0.3],
  ],
  triadic: [
    [0, 0.55],
    [120, 0],
    [240, 0],
    [240, -0.3],
  ],
  analogous: [
    [30, 0],
    [30, 0.55],
    [-30, 0],
    [-30, -0.3],
  ],
  monochromatic: [
    [0, 0.4],
    [0, 0.75],
    [0, -0.25],
    [0, -0.5],
  ],
};

/** Formats anything that `colord` parses as `#RRGGBB`. */
export const formatColor = (color) => colord(color).toHex().toUpperCase();

/** Returns `color` with its hue rotated by `rotation` degrees and mixed toward white or black by `mix`. */
export function varyColor(color, rotation, mix = 0) {
  const { r, g, b } = colord(color).rotate(rotation).toRgb();
  const mixChannel = (value) => value + ((mix > 0 ? 255 : 0) - value) * Math.abs(mix);
  return formatColor({ r: mixChannel(r), g: mixChannel(g), b: mixChannel(b) });
}

/** Returns five colors that go together, starting with `color`. */
export function createHarmonyColors(color, harmony) {
  return [color, ...HARMONY_VARIANTS[harmony].map(([rotation, mix]) => varyColor(color, rotation, mix))];
}

import { colord } from 'colord';

/** Each hue name with the angle, in degrees, at which it ends. */
const HUE_RANGES = Object.entries({
  red: 15,
  orange: 40,
  yellow: 66,
  lime: 95,
  green: 160,
  teal: 186,
  sky: 208,
  blue: 248,
  purple: 295,
  pink: 345,
});

function getHueKey({ h: hue, s: saturation, l: lightness }) {
  if (saturation < 18) return 'gray';
  const [hueKey] = HUE_RANGES.find(([, endAngle]) => hue < endAngle) ?? HUE_RANGES[0];
  if (hueKey === 'orange' && lightness < 60 && saturation < 60) return 'brown';
  return hueKey === 'red' && lightness > 75 ? 'pink' : hueKey;
}

function getToneKey({ s: saturation, l: lightness }) {
  if (lightness > 86) return 'pale';
  if (lightness > 73) return 'light';
  if (lightness > 45) return saturation > 65 ? 'bright' : 'soft';
  return lightness > 30 ? 'deep' : 'dark';
}

/** Returns a spoken name, such as "Light blue", for any color. `t` translates the `studio` namespace. */
export function getColorName(t, color) {
  const hsl = colord(color).toHsl();
  if (hsl.l >= 98) return t('colorNames.white');
  if (hsl.l <= 8) return t('colorNames.black');
  return t(`colorNames.tones.${getToneKey(hsl)}`, { hue: t(`colorNames.hues.${getHueKey(hsl)}`) });
}

/** Returns the name that the user gave a palette, or the translated name of a built-in one. */
export function getPaletteName(t, palette) {
  return palette.name ?? t(`palettes.${palette.id}`);
}

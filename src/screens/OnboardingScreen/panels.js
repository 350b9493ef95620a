import { SAMPLE_ART } from '../../constants/illustrations';

/** The onboarding panels. A picture's `left`, `top` and `size` are fractions of the square illustration. */
export const PANELS = [
  {
    key: 'idea',
    tint: 'coral',
    icon: 'mic',
    pictures: [
      { source: SAMPLE_ART.dragon.lineArt, left: 0.03, top: 0.15, size: 0.58, rotationDegrees: -8 },
      { source: SAMPLE_ART.dragon.colored, left: 0.35, top: 0.32, size: 0.62, rotationDegrees: 5 },
    ],
  },
  {
    key: 'coloring',
    tint: 'green',
    icon: 'color-fill',
    pictures: [
      { source: SAMPLE_ART.mandala.colored, left: 0.43, top: 0.15, size: 0.54, rotationDegrees: 8 },
      { source: SAMPLE_ART.fox.colored, left: 0.04, top: 0.23, size: 0.62, rotationDegrees: -5 },
    ],
    swatches: ['#FF7A66', '#FF9548', '#FFD35C', '#7FD6A4', '#6FA8FF'],
  },
  {
    key: 'sharing',
    tint: 'violet',
    icon: 'print',
    pictures: [
      { source: SAMPLE_ART.fox.lineArt, left: 0.04, top: 0.17, size: 0.46, rotationDegrees: -10 },
      { source: SAMPLE_ART.whale.colored, left: 0.5, top: 0.17, size: 0.46, rotationDegrees: 9 },
      { source: SAMPLE_ART.rocket.colored, left: 0.24, top: 0.46, size: 0.52, rotationDegrees: -2 },
    ],
  },
];

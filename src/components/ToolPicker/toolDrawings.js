import { theme } from '../../constants/theme';

export const TOOL_DRAWING_SIZE = { width: 40, height: 62 };

const { card: WHITE, border: METAL } = theme.colors;
const RUBBER = '#FF9FB2';

/** Each tool's shapes from back to front, as SVG path data. A shape without `fill` takes the current color. */
export const TOOL_DRAWINGS = {
  pen: [
    { path: 'M11 30h18v40H11z', fill: WHITE },
    { path: 'M13 30 20 5l7 25z', fill: METAL },
    { path: 'M16.7 17 20 5l3.3 12z' },
    { path: 'M11 38h18v8H11z' },
  ],
  marker: [{ path: 'M14 22V11l12-6v17z' }, { path: 'M11 22h18l5 16H6z', fill: WHITE }, { path: 'M6 38h28v32H6z' }],
  crayon: [
    { path: 'M10 25 17 6q3-4 6 0l7 19z' },
    { path: 'M7 25h26v45H7z' },
    { path: 'M7 35q6.5-5 13 0t13 0v9q-6.5 5-13 0t-13 0z', fill: WHITE },
  ],
  airbrush: [
    { path: 'M15 20V8q0-3 3-3h4q3 0 3 3v12z' },
    { path: 'M5 32a15 15 0 0 1 30 0z', fill: METAL },
    { path: 'M5 32h30v38H5z', fill: WHITE },
    { path: 'M12 48a8 8 0 1 1 16 0a8 8 0 1 1-16 0z' },
  ],
  eraser: [
    { path: 'M6 30V14q0-8 8-8h12q8 0 8 8v16z', fill: RUBBER },
    { path: 'M4 30h32v40H4z', fill: WHITE },
  ],
  fill: [
    { path: 'M3 26C1-2 39-2 37 26h-4.5C34 4 6 4 7.5 26z', fill: METAL },
    { path: 'M1 26h38l-4 44H5z', fill: WHITE },
    { path: 'M1 26c0-9 38-9 38 0l-1 10c-2 4-8 3-8-1s-6-4-6 0v8c0 6-9 6-9 0v-6c0-4-5-4-6-1s-6 3-7 0z' },
  ],
};

import { createSlice } from '@reduxjs/toolkit';

import { CHILD_MODE_PALETTE, DEFAULT_PALETTE, PALETTES } from '../constants/palettes';
import { createId } from '../services/ids';

const MAX_RECENT_COLOR_COUNT = 12;
const WHEEL_PALETTE_ID = 'wheel';

/** The Studio's settings, which carry over from one artwork to the next. */
export const studioSlice = createSlice({
  name: 'studio',
  initialState: {
    tool: {
      mode: 'fill',
      color: DEFAULT_PALETTE.colors[0],
      fillStyle: 'solid',
      brushType: 'crayon',
      size: 24,
      opacity: 1,
      clipToRegion: true,
    },
    lastPaintingBrushType: 'crayon',
    paletteId: DEFAULT_PALETTE.id,
    wheelPalette: null,
    savedPalettes: [],
    recentColors: [],
    childMode: false,
  },
  reducers: {
    updateTool(state, { payload: changes }) {
      Object.assign(state.tool, changes);
    },
    /** Choosing a color means wanting to paint, so it also leaves the eraser. */
    setColor(state, { payload: color }) {
      state.tool.color = color;
      if (state.tool.brushType === 'eraser') state.tool.brushType = state.lastPaintingBrushType;
    },
    setBrushType(state, { payload: brushType }) {
      if (state.tool.brushType !== 'eraser') state.lastPaintingBrushType = state.tool.brushType;
      state.tool.brushType = brushType;
    },
    setPaletteId(state, { payload: paletteId }) {
      state.paletteId = paletteId;
    },
    applyWheelColors(state, { payload: colors }) {
      state.wheelPalette = { id: WHEEL_PALETTE_ID, colors: [...new Set(colors)] };
      state.paletteId = WHEEL_PALETTE_ID;
    },
    savePalette: {
      prepare: ({ name, colors }) => ({ payload: { id: createId(), name, colors: [...new Set(colors)] } }),
      reducer(state, { payload: palette }) {
        state.savedPalettes.unshift(palette);
        state.paletteId = palette.id;
      },
    },
    deletePalette(state, { payload: paletteId }) {
      state.savedPalettes = state.savedPalettes.filter((palette) => palette.id !== paletteId);
    },
    addRecentColor(state, { payload: color }) {
      if (state.recentColors[0] === color) return;
      const otherColors = state.recentColors.filter((recentColor) => recentColor !== color);
      state.recentColors = [color, ...otherColors].slice(0, MAX_RECENT_COLOR_COUNT);
    },
    setChildMode(state, { payload: childMode }) {
      state.childMode = childMode;
      if (childMode) Object.assign(state.tool, { mode: 'fill', color: CHILD_MODE_PALETTE.colors[0] });
    },
  },
  selectors: {
    selectTool: (state) => state.tool,
    selectChildMode: (state) => state.childMode,
    selectRecentColors: (state) => state.recentColors,
    selectSavedPalettes: (state) => state.savedPalettes,
    selectPalette: ({ paletteId, wheelPalette, savedPalettes }) =>
      [wheelPalette, ...savedPalettes, ...PALETTES].find((palette) => palette?.id === paletteId) ?? DEFAULT_PALETTE,
  },
});

export const {
  updateTool,
  setColor,
  setBrushType,
  setPaletteId,
  applyWheelColors,
  savePalette,
  deletePalette,
  addRecentColor,
  setChildMode,
} = studioSlice.actions;
export const { selectTool, selectChildMode, selectRecentColors, selectSavedPalettes, selectPalette } =
  studioSlice.selectors;

const fonts = { heading: 'Fredoka_600SemiBold', body: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' };

/** Design tokens. LOOK.md describes their use. */
export const theme = {
  colors: {
    background: '#FAF7F2',
    card: '#FFFFFF',
    control: '#F0ECE4',
    border: '#E9E4DA',
    borderStrong: '#D6CFC1',
    studioBackdrop: '#EFEBE3',
    text: '#221F33',
    textSecondary: '#6A6679',
    textInverse: '#FFFFFF',
    disabled: '#C4C0CE',
    accent: '#C9361F',
    progress: '#FF7A66',
    pro: '#FFD35C',
    success: '#1E7F52',
  },
  tints: { coral: '#FFE3DC', yellow: '#FFF1CF', green: '#DAF3E4', blue: '#DDEBFF', violet: '#EBE2FF' },
  fonts,
  typography: {
    title: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 36 },
    subtitle: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 28 },
    heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
    body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
    bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
    captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  },
  radii: { tile: 14, card: 18, sheet: 24, pill: 999 },
  shadows: {
    card: { boxShadow: '0 2px 8px rgba(34, 31, 51, 0.07)' },
    raised: { boxShadow: '0 8px 22px rgba(34, 31, 51, 0.16)' },
  },
  spring: { damping: 22, stiffness: 360, mass: 0.7 },
  gutter: 20,
  buttonHeight: 54,
  minTouchSize: 44,
  maxContentWidth: 620,
  maxFontScale: 1.5,
};

/**
 * The formats of an Export record. `proFeature` is what the Paywall leads with, and `sheetOutput` is the printable
 * form of an image format.
 */
export const FORMATS = {
  png: { icon: 'image', tint: 'blue' },
  sticker: { icon: 'happy', tint: 'green', proFeature: 'sticker', sheetOutput: 'stickerSheet' },
  card: { icon: 'mail-open', tint: 'coral', proFeature: 'card', sheetOutput: 'foldedCard' },
  pdfPage: { icon: 'print', tint: 'violet' },
  pdfBook: { tint: 'yellow', proFeature: 'book' },
};

export const SINGLE_PAGE_FORMATS = ['png', 'sticker', 'card', 'pdfPage'];

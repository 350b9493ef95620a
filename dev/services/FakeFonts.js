/** A stand-in for the fonts service. `fontFiles` maps each family name to its bytes. Without any, no text is drawn. */
export class FakeFonts {
  constructor(fontFiles = {}) {
    this.fontFiles = fontFiles;
  }

  async readFontFiles() {
    return this.fontFiles;
  }
}

const EMPTY_PDF_URI = `data:application/pdf;base64,${btoa('%PDF-1.4')}`;

/** A stand-in for the printer service. `documents` lists what was rendered and `printedFiles` what reached the dialog. */
export class FakePrinter {
  regionCode = 'US';
  documents = [];
  printedFiles = [];

  getRegionCode() {
    return this.regionCode;
  }

  async createPdf(printDocument) {
    this.documents.push(printDocument);
    return EMPTY_PDF_URI;
  }

  async printFile(file) {
    this.printedFiles.push(file);
  }
}

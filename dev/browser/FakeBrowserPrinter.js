import { FakePrinter } from '../services/FakePrinter';

/** `FakePrinter` that opens the browser's print dialog. A page cannot write a PDF, so the "PDF" holds the HTML. */
export class FakeBrowserPrinter extends FakePrinter {
  regionCode = new Intl.Locale(navigator.language).region;
  frame = null;

  async createPdf(printDocument) {
    await super.createPdf(printDocument);
    return URL.createObjectURL(new Blob([printDocument.html]));
  }

  async printFile(file) {
    await super.printFile(file);
    this.frame?.remove();
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: this.documents.at(-1).html, inert: true });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.addEventListener('load', () => frame.contentWindow.print());
    this.frame = document.body.appendChild(frame);
  }
}

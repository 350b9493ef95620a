import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { getControl, tapControl } from './app';

/** Opens the Export screen from an artwork's menu in the Library. */
export async function openExport(page, title) {
  await tapControl(page, `More for ${title}`);
  await tapControl(page, 'Share or print');
}

/** Opens the Export screen for the artworks of the Library's current tab that have `titles`, in that order. */
export async function openBook(page, titles) {
  await tapControl(page, 'Select');
  for (const title of titles) await tapControl(page, new RegExp(`^${title},`), 'checkbox');
  await tapControl(page, 'Make a book');
}

/** Waits for the preview of `subject`, such as `sticker`, and resolves to its locator. */
export async function waitForPreview(page, subject) {
  const preview = getControl(page, `Preview of the ${subject}`, 'img');
  await expect(preview).toHaveAttribute('aria-busy', 'false');
  return preview;
}

/** Taps a share button and resolves to the `name` and `bytes` of the shared file. */
export async function shareFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function parsePdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, pageIndex) => {
      const [, , width, height] = (await pdf.getPage(pageIndex + 1)).view;
      const images = await extractImages(pdf, pageIndex + 1);
      return { text, size: [Math.round(width), Math.round(height)], imageCount: images.length };
    }),
  );
}

/**
 * Taps a print button, waits for the print dialog, and has Chromium print the app's HTML with no network. Resolves to
 * the file's `name` and, for each of its `pages`, the `text`, `size` in points and `imageCount`.
 */
export async function printPdf(page, buttonName) {
  await tapControl(page, buttonName);
  const printJob = await page.waitForFunction(() => {
    const { printedFiles, documents } = window.tintling.services.printer;
    return printedFiles.length > 0 && { ...printedFiles.pop(), ...documents.pop() };
  });
  const { name, html } = await printJob.jsonValue();

  const printPage = await page.context().browser().newPage({ offline: true });
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return { name, pages: await parsePdf(bytes) };
}

import { readFile } from 'node:fs/promises';

/** Presses Print and resolves to a page that shows the document which was sent to the print dialog. */
export async function openPrintedDocument(page) {
  // The frame is removed as soon as printing ends, which in headless Chromium is at once.
  await page.evaluate(() => {
    window.printedHtml = new Promise((resolve) => {
      document.addEventListener('load', ({ target }) => target.srcdoc && resolve(target.srcdoc), {
        capture: true,
      });
    });
  });
  await page.getByRole('button', { name: /^(Print|Yazdır|طباعة)$/ }).click();
  const html = await page.evaluate(() => window.printedHtml);

  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  return printedPage;
}

/** Presses Spreadsheet and resolves to the saved file. */
export async function downloadCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Spreadsheet' }).click(),
  ]);
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

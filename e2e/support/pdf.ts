import { range } from 'es-toolkit';

/** Returns each page's text, with every run of white space reduced to one ordinary space. */
export async function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    range(1, pdf.numPages + 1).map(async (pageNumber) => {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      const fragments = items.map((item) =>
        'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
      );
      return fragments.join('').replace(/\s+/g, ' ').trim();
    }),
  );
  await pdf.destroy();
  return pages;
}

export async function readPdfText(bytes: Uint8Array): Promise<string> {
  return (await readPdfPages(bytes)).join(' ');
}

import { sumBy } from 'es-toolkit/math/sumBy';

// WebKit, which prints on iOS, neither repeats a table header nor keeps a row on one page. So the
// template starts each page itself, from estimates that err towards a shorter page.
// Heights are in CSS pixels.

export const LINE_HEIGHT = 20;
export const ROW_PADDING = 6;

/** The printable height of A4 at WebKit's print scale, less the table header and its caption. */
const TABLE_HEIGHT_PER_PAGE = 880;

const ROW_BORDER_WIDTH = 1;
const CAPITAL_LETTER_EXTRA_WIDTH = 0.3;

export function estimateTextHeight(text: string, charactersPerLine: number): number {
  const lineCount = sumBy(text.split('\n'), (line) => {
    const capitalCount = line.match(/\p{Lu}/gu)?.length ?? 0;
    const width = line.length + capitalCount * CAPITAL_LETTER_EXTRA_WIDTH;
    return Math.max(1, Math.ceil(width / charactersPerLine));
  });
  return lineCount * LINE_HEIGHT;
}

export function estimateRowHeight(text: string, charactersPerLine: number): number {
  return estimateTextHeight(text, charactersPerLine) + 2 * ROW_PADDING + ROW_BORDER_WIDTH;
}

/** Returns the rows of each page. The first page is empty when `occupiedHeight` leaves no room. */
export function paginateRows<Row extends { height: number }>(
  rows: Row[],
  occupiedHeight: number,
): Row[][] {
  let pageRows: Row[] = [];
  let usedHeight = occupiedHeight;
  const pages = [pageRows];
  for (const row of rows) {
    if (usedHeight + row.height > TABLE_HEIGHT_PER_PAGE) {
      pageRows = [];
      usedHeight = 0;
      pages.push(pageRows);
    }
    pageRows.push(row);
    usedHeight += row.height;
  }
  return pages;
}

import { utils } from '@e965/xlsx';
import { range } from 'es-toolkit/math/range';

import { MAX_COLUMN_COUNT, type TableRow } from '../../domain/import/table';

/** What the user needs to recognise a column of the file. */
export interface TableColumn {
  index: number;
  /** `A`, `B`, … as in a spreadsheet program. */
  letter: string;
  header: string;
  /** The first value in the column. */
  sample: string;
}

const SAMPLE_ROW_COUNT = 50;

export function listTableColumns(headerRow: TableRow | null, dataRows: TableRow[]): TableColumn[] {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(
    headerRow?.cells.length ?? 0,
    ...sampleRows.map((row) => row.cells.length),
  );
  return range(Math.min(columnCount, MAX_COLUMN_COUNT))
    .map((index) => ({
      index,
      letter: utils.encode_col(index),
      header: headerRow?.cells[index]?.text ?? '',
      sample: sampleRows.map((row) => row.cells[index]?.text).find(Boolean) ?? '',
    }))
    .filter(({ header, sample }) => header !== '' || sample !== '');
}

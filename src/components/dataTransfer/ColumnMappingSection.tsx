import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_COLUMNS } from '../../domain/import/importColumns';
import type { DraftChange, ImportDraft } from '../../hooks/dataTransfer/useImportDraft';
import { truncateCellText } from '../../services/import/importMessages';
import { Card } from '../ui/Card';
import type { DescribedOption } from '../ui/overlay/OptionSheet';
import { SectionHeader } from '../ui/SectionHeader';
import { OptionPickerRow } from './OptionPickerRow';

interface ColumnMappingSectionProps {
  draft: ImportDraft;
  disabled: boolean;
  onChange: (change: DraftChange) => void;
}

export function ColumnMappingSection({
  draft,
  disabled,
  onChange,
}: ColumnMappingSectionProps): ReactElement {
  const { t } = useTranslation();
  const { columns, mapping } = draft.preview;
  const options: DescribedOption<number | null>[] = [
    { value: null, label: t('dataTransfer.import.noColumn') },
    ...columns.map(({ index, letter, header, sample }) => ({
      value: index,
      label: truncateCellText(header) || t('dataTransfer.import.columnLetter', { letter }),
      description: truncateCellText(sample),
    })),
  ];

  return (
    <>
      <SectionHeader title={t('dataTransfer.import.columns')} />
      <Card>
        {IMPORT_COLUMNS[draft.kind].map(({ field }) => (
          <OptionPickerRow
            key={field}
            label={t(`dataTransfer.column.${field}`)}
            hint={t('dataTransfer.import.chooseColumn')}
            options={options}
            value={mapping[field] ?? null}
            disabled={disabled}
            onChange={(index) => onChange({ mapping: { ...mapping, [field]: index ?? undefined } })}
          />
        ))}
      </Card>
    </>
  );
}

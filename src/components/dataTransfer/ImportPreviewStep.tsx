import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftChange, ImportDraft } from '../../hooks/dataTransfer/useImportDraft';
import { useRecordImport } from '../../hooks/dataTransfer/useRecordImport';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { StackHeader } from '../ui/layout/StackHeader';
import { ColumnMappingSection } from './ColumnMappingSection';
import { FirstRowsSection } from './FirstRowsSection';
import { ImportActionBar } from './ImportActionBar';
import { ImportCounts } from './ImportCounts';
import { ImportFileCard } from './ImportFileCard';
import { InvalidRowsSection } from './InvalidRowsSection';

interface ImportPreviewStepProps {
  draft: ImportDraft;
  isReading: boolean;
  onChange: (change: DraftChange) => void;
  onChooseFile: () => unknown;
}

export function ImportPreviewStep({
  draft,
  isReading,
  onChange,
  onChooseFile,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const recordImport = useRecordImport();
  const { kind, preview } = draft;
  const isBusy = isReading || recordImport.progress !== null;

  const header = (
    <StackHeader
      title={t('dataTransfer.import.title')}
      subtitle={t(`dataTransfer.sheet.${kind}`)}
      action={
        isBusy ? undefined : { label: t('dataTransfer.import.anotherFile'), onPress: onChooseFile }
      }
    />
  );
  const footer = (
    <ImportActionBar
      label={t('dataTransfer.import.submit', { count: preview.newRecords.size })}
      disabled={preview.newRecords.size === 0}
      isLoading={isReading}
      progress={recordImport.progress}
      onPress={() => recordImport.run(kind, preview.records)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ImportFileCard draft={draft} disabled={isBusy} onChange={onChange} />
        <ImportCounts preview={preview} />
        <InvalidRowsSection errors={preview.errors} />
        <FirstRowsSection preview={preview} />
        <ColumnMappingSection draft={draft} disabled={isBusy} onChange={onChange} />
      </ScrollContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_KINDS, type ImportKind } from '../../domain/import/importedRecords';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { StackHeader } from '../ui/layout/StackHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ImportIntro } from './ImportIntro';

interface ImportFileStepProps {
  kind: ImportKind;
  refusalMessage: string | null;
  isReading: boolean;
  onSelectKind: (kind: ImportKind) => void;
  onChooseFile: () => unknown;
}

export function ImportFileStep({
  kind,
  refusalMessage,
  isReading,
  onSelectKind,
  onChooseFile,
}: ImportFileStepProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <StackHeader title={t('dataTransfer.import.title')}>
      <SegmentedControl
        label={t('dataTransfer.import.kind')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`dataTransfer.sheet.${value}`) }))}
        value={kind}
        onChange={onSelectKind}
      />
    </StackHeader>
  );
  const footer = (
    <ActionBar>
      <Button
        icon="folder-open-outline"
        label={t(isReading ? 'dataTransfer.import.reading' : 'dataTransfer.import.chooseFile')}
        isLoading={isReading}
        onPress={onChooseFile}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ImportIntro kind={kind} refusalMessage={refusalMessage} />
      </ScrollContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ImportFileStep } from '../../components/dataTransfer/ImportFileStep';
import { ImportPreviewStep } from '../../components/dataTransfer/ImportPreviewStep';
import type { ImportKind } from '../../domain/import/importedRecords';
import { useImportDraft } from '../../hooks/dataTransfer/useImportDraft';
import type { StackScreenProps } from '../../navigation/routes';

export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactElement {
  const { draft, refusalMessage, isReading, chooseFile, changeDraft, clearRefusal } =
    useImportDraft();

  function selectKind(kind: ImportKind): void {
    clearRefusal();
    navigation.setParams({ kind });
  }

  if (draft === null) {
    return (
      <ImportFileStep
        kind={route.params.kind}
        refusalMessage={refusalMessage}
        isReading={isReading}
        onSelectKind={selectKind}
        onChooseFile={() => chooseFile(route.params.kind)}
      />
    );
  }
  return (
    <ImportPreviewStep
      draft={draft}
      isReading={isReading}
      onChange={changeDraft}
      onChooseFile={() => chooseFile(draft.kind)}
    />
  );
}

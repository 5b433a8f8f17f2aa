import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '../../components/finance/PeriodPicker';
import { Button } from '../../components/ui/Button';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { Notice } from '../../components/ui/Notice';
import { RadioRow } from '../../components/ui/RadioRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useExport } from '../../hooks/dataTransfer/useExport';
import { usePeriodSelection } from '../../hooks/finance/usePeriodSelection';
import { useFormat } from '../../hooks/useFormat';
import type { ExportScope } from '../../services/export/exportFile';

const SCOPE_KINDS: ExportScope['kind'][] = ['everything', 'period', 'reference'];

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const [scopeKind, setScopeKind] = useState<ExportScope['kind']>('everything');
  const periodSelection = usePeriodSelection();
  const exportAction = useExport();
  const { period } = periodSelection;
  const scope: ExportScope =
    scopeKind === 'period' ? { kind: scopeKind, period } : { kind: scopeKind };

  const footer = (
    <ActionBar>
      <Button
        icon="share-variant"
        label={t('dataTransfer.export.submit')}
        isLoading={exportAction.isRunning}
        onPress={() => exportAction.run(scope)}
      />
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader title={t('dataTransfer.export.title')} />} footer={footer}>
      <ScrollContent>
        <SectionHeader title={t('dataTransfer.export.scope')} />
        <RowGroup>
          {SCOPE_KINDS.map((kind) => (
            <RadioRow
              key={kind}
              title={t(`dataTransfer.export.${kind}.title`)}
              subtitle={t(`dataTransfer.export.${kind}.description`)}
              isSelected={kind === scopeKind}
              onPress={() => setScopeKind(kind)}
            />
          ))}
        </RowGroup>
        {scopeKind === 'period' && (
          <>
            <SectionHeader title={t('finances.period.label')} detail={formatPeriod(period)} />
            <PeriodPicker selection={periodSelection} />
          </>
        )}
        <Notice icon="file-excel-outline" message={t('dataTransfer.export.hint')} />
      </ScrollContent>
    </Screen>
  );
}

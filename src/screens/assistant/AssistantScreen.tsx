import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppliancePickerButton } from '../../components/assistant/AppliancePickerButton';
import { ChatHistory } from '../../components/assistant/ChatHistory';
import { ChatInputBar } from '../../components/assistant/ChatInputBar';
import { ClearChatButton } from '../../components/assistant/ClearChatButton';
import { PeriodPickerButton } from '../../components/assistant/PeriodPickerButton';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { QueryView } from '../../components/ui/state/QueryView';
import { Skeleton } from '../../components/ui/state/Skeleton';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { DiagnosedAppliance } from '../../domain/assistant';
import { ASSISTANT_MODES, type AssistantMode } from '../../domain/enumerations';
import { useChatComposers } from '../../hooks/assistant/useChatComposers';
import { usePeriodSelection } from '../../hooks/finance/usePeriodSelection';
import type { StackScreenProps } from '../../navigation/routes';
import { useAiMessagesQuery } from '../../store/queries/assistantQueries';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';

interface ChatProps {
  initialMode: AssistantMode;
  /** The order that prefills Diagnose. */
  details: OrderDetails | null;
}

export function AssistantScreen({
  route: { params },
}: StackScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation();
  const detailsQuery = useOrderDetailsQuery(params?.orderId ?? skipToken);

  if (detailsQuery.isLoading) {
    return (
      <Screen header={<StackHeader title={t('assistant.title')} />}>
        <Skeleton rowCount={2} />
      </Screen>
    );
  }
  return <Chat initialMode={params?.mode ?? 'diagnose'} details={detailsQuery.data ?? null} />;
}

function Chat({ initialMode, details }: ChatProps): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState(initialMode);
  const [appliance, setAppliance] = useState<DiagnosedAppliance | null>(details?.appliance ?? null);
  const periodSelection = usePeriodSelection();
  const composers = useChatComposers({
    appliance,
    period: periodSelection.period,
    order: details?.order ?? null,
  });
  const composer = composers[mode];
  // `data` would still hold the previous mode's messages while those of this mode load.
  const { currentData, isError, refetch } = useAiMessagesQuery(mode);

  const header = (
    <StackHeader
      title={t('assistant.title')}
      trailing={currentData?.length ? <ClearChatButton mode={mode} /> : null}
    >
      <SegmentedControl
        label={t('assistant.mode')}
        options={ASSISTANT_MODES.map((value) => ({ value, label: t(`assistant.${value}.label`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'diagnose' && (
        <AppliancePickerButton appliance={appliance} onChange={setAppliance} />
      )}
      {mode === 'finance' && <PeriodPickerButton selection={periodSelection} />}
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <ChatInputBar
          key={mode}
          composer={composer}
          placeholder={t(`assistant.${mode}.placeholder`)}
        />
      }
    >
      <QueryView query={{ data: currentData, isError, refetch }}>
        {(messages) => (
          <ChatHistory key={mode} mode={mode} composer={composer} messages={messages} />
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { addAiExchange } from '../../database/repositories/aiMessages';
import type { DiagnosedAppliance } from '../../domain/assistant';
import type { Period } from '../../domain/dates';
import type { AssistantMode } from '../../domain/enumerations';
import type { Order } from '../../domain/records';
import { joinText } from '../../domain/text';
import { requestDiagnosis, requestFinanceAdvice } from '../../services/assistant/advice';
import { requestDraft } from '../../services/assistant/dispatcher';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';
import { useComposer, type Composer } from './useComposer';

interface ChatOptions {
  appliance: DiagnosedAppliance | null;
  period: Period;
  /** Its fault and error code prefill the Diagnose question. */
  order: Order | null;
}

/** Each mode has its own composer, so switching modes loses neither typed text nor a pending reply. */
export function useChatComposers({
  appliance,
  period,
  order,
}: ChatOptions): Record<AssistantMode, Composer> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorCodeText = order?.errorCode && t('errorCodes.title', { code: order.errorCode });
  const initialQuestion = joinText([errorCodeText, order?.fault], '. ');

  const diagnose = useComposer(async (request) => {
    const text = await requestDiagnosis(request, appliance);
    await addAiExchange(request.database, 'diagnose', request.text, { text });
  }, initialQuestion);

  const dispatcher = useComposer(async (request) => {
    const reply = await requestDraft(request);
    await addAiExchange(request.database, 'dispatcher', request.text, reply);
    if (navigation.isFocused()) navigation.navigate('OrderEditor', { draft: reply.draft });
  });

  const finance = useComposer(async (request) => {
    const text = await requestFinanceAdvice(request, period);
    await addAiExchange(request.database, 'finance', request.text, { text });
  });

  useUnsavedChangesGuard(
    [diagnose, dispatcher, finance].some((composer) => composer.hasUnsentText),
  );
  return { diagnose, dispatcher, finance };
}

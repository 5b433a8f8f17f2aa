import type { Database } from '../../database/database';
import { listAiMessages } from '../../database/repositories/aiMessages';
import { getFinanceReport, type Subtotal } from '../../database/repositories/financeReport';
import {
  MAX_MESSAGE_LENGTH,
  MAX_SENT_MESSAGE_COUNT,
  type DiagnosedAppliance,
} from '../../domain/assistant';
import { toCalendarDate, type Period } from '../../domain/dates';
import type { AssistantMode } from '../../domain/enumerations';
import { getPreviousPeriod } from '../../domain/financePeriods';
import { sendChatRequest } from '../api/assistantApi';
import type { ChatMessage, FinanceContext, PeriodTotals } from '../api/types';
import type { AssistantRequest } from './assistantRequest';

/** Returns the latest history of `mode` alone, followed by the new message. */
async function buildConversation(
  { database, text }: AssistantRequest,
  mode: AssistantMode,
): Promise<ChatMessage[]> {
  const history = await listAiMessages(database, mode);
  // A stored reply may be longer than a message that the server accepts.
  const messages = history.map((message) => ({
    role: message.role,
    text: message.text.slice(0, MAX_MESSAGE_LENGTH),
  }));
  messages.push({ role: 'user', text });
  return messages.slice(-MAX_SENT_MESSAGE_COUNT);
}

export async function requestDiagnosis(
  request: AssistantRequest,
  appliance: DiagnosedAppliance | null,
): Promise<string> {
  const { apiClient, language, signal } = request;
  const messages = await buildConversation(request, 'diagnose');
  const context = {
    category: appliance?.category ?? 'other',
    brand: appliance?.brand,
    model: appliance?.model,
  };
  const response = await sendChatRequest(
    apiClient,
    { mode: 'diagnose', language, messages, context },
    signal,
  );
  return response.text;
}

function toAmountsByKey(subtotals: Subtotal<string>[]): Record<string, number> {
  return Object.fromEntries(subtotals.map(({ key, amountMinor }) => [key, amountMinor]));
}

/** Names each field, so that an addition to the report is not sent to the model unnoticed. */
async function getPeriodTotals(database: Database, period: Period): Promise<PeriodTotals> {
  const report = await getFinanceReport(database, period);
  return {
    firstDate: period.firstDate,
    lastDate: period.lastDate,
    incomeMinor: report.incomeMinor,
    expensesMinor: report.expensesMinor,
    profitMinor: report.profitMinor,
    doneOrderCount: report.doneOrderCount,
    averageTotalMinor: report.averageTotalMinor,
    expensesByCategoryMinor: toAmountsByKey(report.expensesByCategory),
    incomeByMethodMinor: toAmountsByKey(report.incomeByMethod),
  };
}

export async function requestFinanceAdvice(
  request: AssistantRequest,
  period: Period,
): Promise<string> {
  const { apiClient, database, language, signal, workspace } = request;
  const messages = await buildConversation(request, 'finance');
  const context: FinanceContext = {
    currency: workspace.currency,
    localDate: toCalendarDate(new Date()),
    period: await getPeriodTotals(database, period),
    previousPeriod: await getPeriodTotals(database, getPreviousPeriod(period)),
  };
  const response = await sendChatRequest(
    apiClient,
    { mode: 'finance', language, messages, context },
    signal,
  );
  return response.text;
}

import type { LanguageModel } from '../src/modules/ai/languageModel.js';
import { resolveLocalTime } from '../src/modules/ai/localTime.js';
import { MINOR_PER_UNIT } from '../src/modules/ai/prompts.js';
import type { ChatRequest, FinanceContext } from '../src/modules/ai/schemas.js';
import type { Language } from '../src/validation.js';
import { buildFakeDraft } from './fakeDraft.js';

const TEXTS = {
  en: {
    label: 'Sample reply: no language model is connected.',
    diagnosis: [
      '**Check in this order**',
      '1. Power: the socket, the cord and the mains filter.',
      '2. Blockages: filters, hoses and vents.',
      '3. The suspect part: measure it with the appliance **unplugged**.',
    ],
    comparison: '**Against the previous period**',
    incomeMinor: 'Income',
    expensesMinor: 'Expenses',
    profitMinor: 'Profit',
    previousValue: 'was',
  },
  ru: {
    label: 'Пример ответа: языковая модель не подключена.',
    diagnosis: [
      '**Проверьте по порядку**',
      '1. Питание: розетку, шнур и сетевой фильтр.',
      '2. Засоры: фильтры, шланги и вентиляцию.',
      '3. Подозрительный узел: прозвоните, **отключив технику от сети**.',
    ],
    comparison: '**По сравнению с прошлым периодом**',
    incomeMinor: 'Доходы',
    expensesMinor: 'Расходы',
    profitMinor: 'Прибыль',
    previousValue: 'было',
  },
};

const COMPARED_TOTALS = ['incomeMinor', 'expensesMinor', 'profitMinor'] as const;

function comparePeriods(
  { currency, period, previousPeriod }: FinanceContext,
  language: Language,
): string[] {
  if (!currency || !period || !previousPeriod) return [];

  const texts = TEXTS[language];
  const formatMoney = (amountMinor: number): string =>
    (amountMinor / MINOR_PER_UNIT).toLocaleString(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
    });
  return COMPARED_TOTALS.map(
    (key) =>
      `- ${texts[key]}: **${formatMoney(period[key])}**, ${texts.previousValue} ${formatMoney(previousPeriod[key])}`,
  );
}

function buildReply({ mode, language, messages, context }: ChatRequest): string {
  const texts = TEXTS[language];
  switch (mode) {
    case 'diagnose':
      return [...texts.diagnosis, '', `*${texts.label}*`].join('\n');
    case 'dispatcher':
      return JSON.stringify({
        ...buildFakeDraft(messages.at(-1)?.text ?? '', resolveLocalTime(context)),
        remark: texts.label,
      });
    case 'finance':
      return [texts.comparison, ...comparePeriods(context, language), '', `*${texts.label}*`].join(
        '\n',
      );
  }
}

/** Needs no key or network. Every reply says that it is a sample. */
export function createFakeLanguageModel(): LanguageModel {
  return { generateReply: (request) => Promise.resolve(buildReply(request)) };
}

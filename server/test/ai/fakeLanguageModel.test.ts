import { describe, expect, it } from 'vitest';
import { createFakeLanguageModel } from '../../dev/fakeLanguageModel.js';
import { answerChatRequest } from '../../src/modules/ai/service.js';
import { buildDiagnoseRequest, buildDispatcherRequest, buildFinanceRequest } from './support.js';

const languageModel = createFakeLanguageModel();

describe('the fake language model', () => {
  it.each([
    buildDiagnoseRequest(),
    buildDispatcherRequest('The oven sparks'),
    buildFinanceRequest(),
  ])('labels its $mode reply as a sample', async (request) => {
    const { text } = await answerChatRequest(languageModel, request);

    expect(text).toContain('Sample reply');
  });

  it('replies in the language of the request', async () => {
    const { text } = await answerChatRequest(
      languageModel,
      buildDiagnoseRequest({ language: 'ru' }),
    );

    expect(text).toContain('Пример ответа');
  });

  // The device's time is 00:30 on Wednesday, 10 March, when UTC is still on 9 March.
  it.each([
    [
      'Fridge not cooling, Ivanova, tomorrow 14:00',
      {
        category: 'fridge',
        fault: 'Not cooling',
        clientName: 'Ivanova',
        phone: null,
        visitDate: '2027-03-11',
        visitStartTime: '14:00',
      },
    ],
    [
      'Стиралка Bosch не сливает, ошибка F18, Пётр Орлов 8 916 000-11-22, ул. Мира 3, кв. 8, завтра в 9:30',
      {
        category: 'washer',
        brand: 'Bosch',
        fault: 'Не сливает, ошибка F18',
        errorCode: 'F18',
        clientName: 'Пётр Орлов',
        phone: '8 916 000-11-22',
        address: 'ул. Мира 3, кв. 8',
        visitDate: '2027-03-11',
        visitStartTime: '09:30',
      },
    ],
    [
      'Dishwasher leaks, Friday 10:00-12:00',
      {
        category: 'dishwasher',
        visitDate: '2027-03-12',
        visitStartTime: '10:00',
        visitEndTime: '12:00',
      },
    ],
    [
      'Духовка не греет, в пятницу',
      { category: 'oven', visitDate: '2027-03-12', visitStartTime: null },
    ],
  ])('builds a draft from %j', async (text, expected) => {
    const { draft } = await answerChatRequest(languageModel, buildDispatcherRequest(text));

    expect(draft).toMatchObject(expected);
  });
});

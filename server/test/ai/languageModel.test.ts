import { describe, expect, it } from 'vitest';
import { createLanguageModel } from '../../src/modules/ai/languageModel.js';
import { buildCompletion, buildDiagnoseRequest, replyWithText, startModelMock } from './support.js';

const ERROR_BODY = { error: { message: 'The upstream provider is overloaded' } };

describe('the language model client', () => {
  it('returns the text of a reply', async () => {
    const mock = await startModelMock(replyWithText('Clean the filter.\n'));

    const text = await createLanguageModel(mock.config).generateReply(buildDiagnoseRequest());

    expect(text).toBe('Clean the filter.');
  });

  it('sends the configured model and key', async () => {
    const mock = await startModelMock(replyWithText('Clean the filter.'));

    await createLanguageModel(mock.config).generateReply(buildDiagnoseRequest());

    expect(mock.requests).toMatchObject([
      { headers: { authorization: 'Bearer test-key' }, body: { model: 'test-model' } },
    ]);
  });

  it('sends no Authorization header without a key', async () => {
    const mock = await startModelMock(replyWithText('Clean the filter.'));

    await createLanguageModel({ ...mock.config, apiKey: undefined }).generateReply(
      buildDiagnoseRequest(),
    );

    expect(mock.requests[0].headers).not.toHaveProperty('authorization');
  });

  it.each([
    ['an empty reply', 'ai_failed', 200, buildCompletion({ content: ' \n' })],
    [
      'a truncated reply',
      'ai_failed',
      200,
      buildCompletion({ content: 'Never touch the' }, 'length'),
    ],
    ['a refusal', 'ai_refused', 200, buildCompletion({ content: null, refusal: 'I cannot help.' })],
    ['a filtered reply', 'ai_refused', 200, buildCompletion({ content: '' }, 'content_filter')],
    ['a completion with no choices', 'ai_failed', 200, { choices: [] }],
    ['status 200 with an error body', 'ai_failed', 200, ERROR_BODY],
    ['status 429', 'ai_failed', 429, ERROR_BODY],
    ['status 500', 'ai_failed', 500, ERROR_BODY],
  ])('reports %s as %s', async (_description, code, status, body) => {
    const mock = await startModelMock((response) => response.status(status).json(body));

    const reply = createLanguageModel(mock.config).generateReply(buildDiagnoseRequest());

    await expect(reply).rejects.toMatchObject({ code });
  });

  it('reports a body that is not JSON as ai_failed', async () => {
    const mock = await startModelMock((response) => response.type('json').send('{"choices": ['));

    const reply = createLanguageModel(mock.config).generateReply(buildDiagnoseRequest());

    await expect(reply).rejects.toMatchObject({ code: 'ai_failed' });
  });

  it('does not repeat a failed request', async () => {
    const mock = await startModelMock((response) => response.status(500).json(ERROR_BODY));

    await Promise.allSettled([
      createLanguageModel(mock.config).generateReply(buildDiagnoseRequest()),
    ]);

    expect(mock.requests).toHaveLength(1);
  });

  it.each([
    ['before the headers', () => {}],
    ['in the middle of the body', (response) => response.type('json').write('{"choices": [')],
  ])('reports a hang %s as ai_timeout', async (_description, respond) => {
    const mock = await startModelMock(respond);

    const reply = createLanguageModel(mock.config, 300).generateReply(buildDiagnoseRequest());

    await expect(reply).rejects.toMatchObject({ code: 'ai_timeout' });
  });
});

import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import type { AiConfig } from '../../config.js';
import { ApiError } from '../../errors.js';
import { buildSystemPrompt } from './prompts.js';
import type { ChatRequest } from './schemas.js';

// The app waits 30 seconds, and must receive the ai_timeout response within them.
const DEFAULT_TIMEOUT_MS = 28_000;

export interface LanguageModel {
  /** Returns the complete text of the reply, or throws an ApiError with an `ai_` code. */
  generateReply(request: ChatRequest): Promise<string>;
}

// The SDK does not validate a response, and some servers send an error body with status 200.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().trim().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

function readReplyText(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new ApiError('ai_failed', 'The response is not a chat completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('ai_refused', 'The model refused the request');
  }
  // A truncated reply may have lost a safety warning, so it is not shown.
  if (choice.finish_reason === 'length') throw new ApiError('ai_failed', 'The reply is truncated');
  if (!choice.message.content) throw new ApiError('ai_failed', 'The reply is empty');
  return choice.message.content;
}

/** Creates a client of any OpenAI-compatible chat completions endpoint. */
export function createLanguageModel(
  config: AiConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): LanguageModel {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    // The SDK requires a key even for an endpoint that takes none; a null header is not sent.
    apiKey: config.apiKey ?? 'unused',
    defaultHeaders: config.apiKey ? undefined : { Authorization: null },
    maxRetries: 0,
  });

  async function requestCompletion(request: ChatRequest): Promise<unknown> {
    const messages: OpenAI.ChatCompletionMessageParam[] = [
      { role: 'system', content: buildSystemPrompt(request) },
      ...request.messages.map(({ role, text }) => ({ role, content: text })),
    ];
    // Unlike the SDK's timeout option, a signal also covers reading the response body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await client.chat.completions.create({ model: config.model, messages }, { signal });
    } catch (error) {
      if (signal.aborted) throw new ApiError('ai_timeout', `No reply within ${timeoutMs} ms`);
      const status: unknown = error instanceof APIError ? error.status : undefined;
      throw new ApiError(
        'ai_failed',
        `The request to AI_BASE_URL failed with status ${String(status)}`,
        { cause: error },
      );
    }
  }

  return { generateReply: async (request) => readReplyText(await requestCompletion(request)) };
}

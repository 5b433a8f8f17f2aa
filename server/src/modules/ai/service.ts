import { dropWhile } from 'es-toolkit';
import { parseDispatcherReply } from './dispatcherReply.js';
import type { LanguageModel } from './languageModel.js';
import type { ChatRequest, ChatResponse } from './schemas.js';

const MAX_MESSAGE_COUNT = 20;

export async function answerChatRequest(
  languageModel: LanguageModel,
  request: ChatRequest,
): Promise<ChatResponse> {
  if (request.mode === 'dispatcher') {
    // Each message is another call; with history, one client's details could reach the next draft.
    const messages = request.messages.slice(-1);
    const replyText = await languageModel.generateReply({ ...request, messages });
    return parseDispatcherReply(replyText, messages[0]?.text ?? '');
  }

  // Some servers reject a conversation that starts with an assistant message.
  const messages = dropWhile(
    request.messages.slice(-MAX_MESSAGE_COUNT),
    (message) => message.role === 'assistant',
  );
  return { text: await languageModel.generateReply({ ...request, messages }) };
}

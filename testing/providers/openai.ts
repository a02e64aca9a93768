import { startProvider } from './provider';

const MODEL = 'local-model';

export const chatError = (status, code, message = 'Refused.') => [
  status,
  { error: { message, type: 'invalid_request_error', param: null, code } },
];

export const completion = (content, finish_reason = 'stop') => [
  200,
  {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1,
    model: MODEL,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason }],
  },
];

/** The chat-completions protocol, as the types of OpenAI's SDK describe it. Its model always says `reply`. */
export async function startChatServer(reply: object) {
  const provider = await startProvider(({ route, headers: { authorization }, body }, key) => {
    if (authorization !== `Bearer ${key}`) {
      return chatError(401, 'invalid_api_key', `Incorrect API key provided: ${authorization}`);
    }
    if (route !== 'POST /v1/chat/completions') return chatError(404, 'unknown_url');
    if (body.model !== MODEL) return chatError(404, 'model_not_found');
    const mentionsJson = body.messages.some(({ content }) => /json/i.test(content));
    if (body.response_format && !mentionsJson) return chatError(400, null);
    return completion(JSON.stringify(reply));
  });
  const settings = {
    OPENAI_BASE_URL: `${provider.url}/v1`,
    OPENAI_API_KEY: provider.key,
    OPENAI_MODEL: MODEL,
  };
  return { ...provider, settings };
}

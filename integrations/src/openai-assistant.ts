import type { FormAssistant } from '@safety/server';
import OpenAI, { BadRequestError, UnprocessableEntityError } from 'openai';
import { z } from 'zod';
import { instructionsFor } from './prompt';
import { httpUrl, readSettings } from './settings';

// The address has no default, so that no description leaves the company by an oversight.
const settings = readSettings({
  OPENAI_BASE_URL: httpUrl.describe(
    'the address before /chat/completions, such as https://api.openai.com/v1',
  ),
  OPENAI_API_KEY: z.string().describe("the provider's key, or any word if your server needs none"),
  OPENAI_MODEL: z.string().describe('the name of a chat model on that server'),
});

const { completions } = new OpenAI({
  baseURL: settings.OPENAI_BASE_URL,
  apiKey: settings.OPENAI_API_KEY,
  timeout: 60_000,
  // A person is waiting, and can ask again.
  maxRetries: 0,
  logLevel: 'off',
}).chat;

/** Some models think aloud first, or put the object in a code fence. */
function objectIn({ choices }: OpenAI.ChatCompletion): unknown {
  try {
    const text = choices[0]?.message.content?.split('</think>').at(-1) ?? '';
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    throw Object.assign(new Error('The model gave no JSON object.'), { code: 'NotJson' });
  }
}

export const assistant: FormAssistant = {
  async suggest(request, signal) {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model: settings.OPENAI_MODEL,
      messages: [
        { role: 'system', content: instructionsFor(request) },
        { role: 'user', content: request.description },
      ],
    };
    const completion = await completions
      .create({ ...body, response_format: { type: 'json_object' } }, { signal })
      .catch((error: unknown) => {
        // Not every server has JSON mode.
        if (error instanceof BadRequestError || error instanceof UnprocessableEntityError) {
          return completions.create(body, { signal });
        }
        throw error;
      });
    return objectIn(completion);
  },
};

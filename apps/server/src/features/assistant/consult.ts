import { once } from 'node:events';
import { ApiError, ASSISTANT_TIMEOUT_MS } from '@safety/contract';
import type { Logger } from 'pino';
import { codeOf } from '../../ports/failures';
import type { AssistantRequest, FormAssistant } from '../../ports/form-assistant';

/** The assistant's answer, unchecked. One that ignores the signal is left behind. */
export async function consult(
  assistant: FormAssistant,
  request: AssistantRequest,
  log: Logger,
): Promise<unknown> {
  const signal = AbortSignal.timeout(ASSISTANT_TIMEOUT_MS);
  try {
    const answer = await Promise.race([assistant.suggest(request, signal), once(signal, 'abort')]);
    signal.throwIfAborted();
    return answer;
  } catch (error) {
    log.warn({ code: signal.aborted ? 'ETIMEDOUT' : codeOf(error) }, 'the assistant failed');
    throw signal.aborted
      ? new ApiError(503, 'assistant_slow', 'The assistant took too long. Try again.')
      : new ApiError(503, 'assistant_failed', 'The assistant could not answer. Try again.');
  }
}

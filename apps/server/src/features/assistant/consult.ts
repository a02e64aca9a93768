import { ASSISTANT_TIMEOUT_MS } from '@safety/contract';
import type { Logger } from 'pino';
import { Refusal } from '../../core/http/refusals';
import { codeOf, untilAborted } from '../../ports/failures';
import type { AssistantRequest, FormAssistant } from '../../ports/form-assistant';

/** The assistant's answer, unchecked. */
export async function consult(
  assistant: FormAssistant,
  request: AssistantRequest,
  log: Logger,
): Promise<unknown> {
  const signal = AbortSignal.timeout(ASSISTANT_TIMEOUT_MS);
  try {
    return await untilAborted(signal, assistant.suggest(request, signal));
  } catch (error) {
    log.warn({ code: signal.aborted ? 'ETIMEDOUT' : codeOf(error) }, 'the assistant failed');
    throw signal.aborted
      ? new Refusal(503, 'assistant_slow', 'The assistant took too long. Try again.')
      : new Refusal(503, 'assistant_failed', 'The assistant could not answer. Try again.');
  }
}

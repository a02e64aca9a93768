import type { CalendarDate, FieldDef } from '@safety/domain';

export interface AssistantRequest {
  /** Those of the template version that is being filled in. The answers so far are not given. */
  fields: FieldDef[];
  /** The form's, as a BCP 47 tag. */
  language: string;
  description: string;
  /** In the organization's time zone, for making a date of "yesterday". */
  today: CalendarDate;
}

export interface FormAssistant {
  /**
   * Resolves to answers by field key, shaped like a submission's `values`. The server drops whatever
   * does not fit the form. `signal` aborts when it has stopped waiting.
   */
  suggest(request: AssistantRequest, signal: AbortSignal): Promise<unknown>;
}

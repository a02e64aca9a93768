import {
  ApiError,
  ASSISTANT_TIMEOUT_MS,
  getAssistant,
  NoConnection,
  suggestAnswers,
  type Call,
  type FormTemplate,
} from '@safety/contract';
import { offersOf, SECOND, suggestionsIn, type Offer, type Suggestion } from '@safety/domain';
import { Observable } from '../../core/observable';
import type { FormState } from '../templates';

export type Trouble = 'offline' | 'locked' | 'notSetUp' | 'tooOften' | 'slow' | 'failed';

const TROUBLES: Record<string, Trouble> = {
  plan_required: 'locked',
  rate_limited: 'tooOften',
  assistant_not_set_up: 'notSetUp',
  assistant_slow: 'slow',
};

function troubleOf(error: unknown): Trouble {
  if (error instanceof NoConnection) return 'offline';
  return (error instanceof ApiError ? TROUBLES[error.code] : undefined) ?? 'failed';
}

export interface Standing {
  /** It has been found out, at least once, whether there is an assistant to ask. */
  checked: boolean;
  asking: boolean;
  trouble?: Trouble;
  /** Whether the last answer had anything to offer. Absent until there is one. */
  found?: boolean;
  /** The suggestions that are neither accepted nor dismissed. */
  open: readonly Suggestion[];
}

/** One open form's dealings with the assistant. It outlives the panel, and only `accept` changes the form. */
export class Consultation extends Observable {
  standing: Standing = { checked: false, asking: false, open: [] };

  constructor(
    private readonly call: Call,
    private readonly template: Pick<FormTemplate, 'id' | 'version'>,
    readonly state: FormState,
  ) {
    super();
  }

  get offers(): Offer[] {
    return offersOf(this.state, this.standing.open);
  }

  /** Learns what stands in the way before the person writes anything. */
  async check(): Promise<void> {
    const trouble = await this.call(getAssistant, {}, { timeoutMs: 10 * SECOND }).then(
      ({ setUp }) => (setUp ? undefined : ('notSetUp' as const)),
      troubleOf,
    );
    this.update({ checked: true, trouble });
  }

  async ask(description: string): Promise<void> {
    if (this.standing.asking) return;
    const { id: templateId, version: templateVersion } = this.template;
    this.update({ asking: true, trouble: undefined, found: undefined });
    try {
      const { values } = await this.call(
        suggestAnswers,
        { body: { templateId, templateVersion, description } },
        // Longer than the server waits, so that a slow assistant is not taken for no connection.
        { timeoutMs: ASSISTANT_TIMEOUT_MS + 10 * SECOND },
      );
      const open = suggestionsIn(this.state.form, values);
      this.update({ asking: false, open, found: offersOf(this.state, open).length > 0 });
    } catch (error) {
      this.update({ asking: false, trouble: troubleOf(error) });
    }
  }

  /** As typing does. If the person then keeps a crew's signatures instead, the suggestion stays. */
  async accept(id: string): Promise<void> {
    const offer = this.offers.find((candidate) => candidate.id === id);
    if (offer?.accepted === undefined) return;
    if (await this.state.answer(offer.field.key, offer.accepted)) this.dismiss(id);
  }

  dismiss(id: string): void {
    this.update({ open: this.standing.open.filter((suggestion) => suggestion.id !== id) });
  }

  private update(changes: Partial<Standing>): void {
    this.standing = { ...this.standing, ...changes };
    this.notify();
  }
}

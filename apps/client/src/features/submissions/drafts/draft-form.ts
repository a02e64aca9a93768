import {
  checkAnswers,
  compilePublished,
  countAttachments,
  imagesIn,
  MAX_ATTACHMENTS,
  Sheet,
  TOO_MANY_ATTACHMENTS,
  type CompiledForm,
  type DecimalMark,
  type FormValue,
} from '@safety/domain';
import type { PickerHost } from '../../../core/files/file-picker';
import { IncomingFiles } from '../../../core/files/incoming-files';
import type { FieldState, FormState } from '../../templates';
import type { QueuedForm } from '../offline';
import type { DraftKeeper } from './draft-keeper';

/** A draft being filled in: its answers with their results and errors, its files, and Submit. */
export class DraftForm implements FormState {
  readonly form: CompiledForm;
  readonly decimalMark: DecimalMark;
  readonly subscribe: FormState['subscribe'];

  private readonly sheet: Sheet;
  private readonly states = new Map<string, FieldState>();
  private readonly incoming = new IncomingFiles();
  /** How often Submit has been refused, and the path of the first problem the last time. */
  private refusals = { count: 0, path: '' };
  /** The path of what the camera was open for when the app was last ended. */
  private interrupted: string | null;

  constructor(readonly keeper: DraftKeeper) {
    const { draft, template } = keeper;
    this.form = compilePublished(template.fields);
    this.decimalMark = draft.decimalMark;
    this.sheet = new Sheet(this.form, draft.values, draft.decimalMark);
    this.interrupted = draft.awaitingPhoto;
    this.subscribe = keeper.subscribe;
    // The first listener, so that the sheet is current when the screen's are called.
    keeper.subscribe(() => this.follow());
  }

  get attachmentCount(): number {
    return countAttachments(this.form, this.keeper.draft);
  }

  attentionOn(path: string): number {
    return this.refusals.path === path ? this.refusals.count : 0;
  }

  field(key: string): FieldState {
    const state = this.states.get(key) ?? {
      ...this.sheet.cell(key),
      remembered: this.keeper.draft.remembered.includes(key),
      checked: this.refusals.count > 0,
      attention: this.attentionOn(`values.${key}`),
    };
    this.states.set(key, state);
    return state;
  }

  answer(key: string, answer: FormValue): void {
    this.keeper.edit((draft) => ({
      ...draft,
      values: { ...draft.values, [key]: answer },
      remembered: draft.remembered.filter((other) => other !== key),
    }));
  }

  setAttached(fileKey: string, attached: boolean): void {
    this.keeper.edit((draft) => {
      const others = draft.attachments.filter((other) => other !== fileKey);
      return { ...draft, attachments: attached ? [...others, fileKey] : others };
    });
  }

  /** For the picker of a photo field, as `values.damage`, or of `attachments`. */
  pickerHost(path: string): PickerHost {
    const { keeper } = this;
    return {
      refusal: () => (this.attachmentCount < MAX_ATTACHMENTS ? undefined : TOO_MANY_ATTACHMENTS),
      wasInterrupted: () => this.interrupted === path,
      onAdding: this.incoming.onAdding,
      leaveFor: async (camera) => {
        this.interrupted = null;
        keeper.edit((draft) => ({ ...draft, awaitingPhoto: path }));
        try {
          await keeper.save();
          await camera();
        } finally {
          keeper.edit((draft) => ({ ...draft, awaitingPhoto: null }));
        }
      },
    };
  }

  /** True once the form is in the outbox. If an answer is wrong, attention goes to the first. */
  async submit(): Promise<boolean> {
    return (await this.incoming.allArrive()) && this.keeper.submit(() => this.prepare());
  }

  private prepare(): QueuedForm | undefined {
    const { draft, sync } = this.keeper;
    const { values, problems } = checkAnswers(this.form, draft, this.decimalMark);
    if (problems) {
      this.refusals = { count: this.refusals.count + 1, path: Object.keys(problems)[0] ?? '' };
      this.states.clear();
      return undefined;
    }
    const { id, templateId, templateVersion, title, assetId, attachments, createdAt } = draft;
    const submittedAt = sync.now();
    return {
      body: {
        id,
        templateId,
        templateVersion,
        assetId,
        values,
        attachments,
        createdAt,
        submittedAt,
      },
      title,
      images: [...imagesIn(this.form, values).values()],
    };
  }

  private follow(): void {
    const { values, remembered } = this.keeper.draft;
    for (const key of this.form.fields.keys()) {
      for (const changed of this.sheet.set(key, values[key] ?? null)) this.states.delete(changed);
      if (this.states.get(key)?.remembered && !remembered.includes(key)) this.states.delete(key);
    }
  }
}

import { MAX_JSON_BYTES } from '@safety/contract';
import {
  checkAnswers,
  compilePublished,
  countAttachments,
  failedChecks,
  imagesIn,
  MAX_ATTACHMENTS,
  TOO_MANY_ATTACHMENTS,
} from '@safety/domain';
import type { Say } from '@safety/language';
import type { PickerHost } from '../../../core/files/file-picker';
import { IncomingFiles } from '../../../core/files/incoming-files';
import { FormState } from '../../templates';
import type { QueuedForm } from '../offline';
import type { DraftKeeper } from './draft-keeper';
import type { Draft } from './stored-drafts';

/** A draft being filled in: its answers with their results and errors, its files, and Submit. */
export class DraftForm extends FormState<Draft> {
  readonly incoming = new IncomingFiles();
  /** At the last Submit it was more than the server takes in one request. */
  tooLarge = false;
  /** The path of what the camera was open for when the app was last ended. */
  private interrupted: string | null;

  constructor(readonly keeper: DraftKeeper) {
    super(compilePublished(keeper.template.fields), keeper.draft.decimalMark, keeper);
    this.interrupted = keeper.draft.awaitingPhoto;
  }

  get attachmentCount(): number {
    const { attachments } = this.keeper.draft;
    return countAttachments(this.form, { values: this.sheet.values(), attachments });
  }

  get failsCriticalCheck(): boolean {
    return failedChecks(this.form, this.sheet.values()).some(({ critical }) => critical);
  }

  setAttached(fileKey: string, attached: boolean): void {
    void this.change((draft) => {
      const others = draft.attachments.filter((other) => other !== fileKey);
      return { ...draft, attachments: attached ? [...others, fileKey] : others };
    }, this.crewSignatures);
  }

  setSite(siteId: string | null): void {
    if (siteId !== this.keeper.draft.siteId) void this.change((draft) => ({ ...draft, siteId }));
  }

  setAsset(assetId: string | null): void {
    if (assetId === this.keeper.draft.assetId) return;
    void this.change((draft) => ({ ...draft, assetId, assetPicked: true }));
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
  async submit(say: Say): Promise<boolean> {
    if (!(await this.incoming.allArrive())) return false;
    // A photo that has just arrived on a signed form is not in it until the warning is answered.
    return !this.openWarning && this.keeper.submit(() => this.prepare(), say);
  }

  private prepare(): QueuedForm | undefined {
    const { draft, sync } = this.keeper;
    const { values, problems } = checkAnswers(this.form, draft, this.decimalMark);
    this.tooLarge = problems?.values !== undefined;
    if (problems) return void this.showProblems(Object.keys(problems)[0] ?? '');
    const { id, templateId, templateVersion, assetId, siteId, attachments, createdAt } = draft;
    const sent = { id, templateId, templateVersion, assetId, siteId, attachments, createdAt };
    const body = { ...sent, values, submittedAt: sync.now() };
    this.tooLarge = new TextEncoder().encode(JSON.stringify(body)).length > MAX_JSON_BYTES;
    if (this.tooLarge) return undefined;
    return { body, title: draft.title, images: [...imagesIn(this.form, values).values()] };
  }
}

import {
  imagesIn,
  isSigning,
  sameValue,
  Sheet,
  signedAbove,
  signedContent,
  signersIn,
  withAnswer,
  withoutSignatures,
  type Cell,
  type CompiledForm,
  type DecimalMark,
  type FormValue,
  type FormValues,
} from '@safety/domain';
import { Observable } from '../../core/observable';

export interface FieldState extends Cell {
  /** The answer is from the person's last form, and they have not touched it. */
  remembered: boolean;
  /** The form has been checked, so whatever is wrong is shown. */
  checked: boolean;
  /** Each new number above 0 scrolls the screen to this field. */
  attention: number;
}

export interface Answers {
  values: FormValues;
  /** The keys of those that are from last time. */
  remembered: string[];
}

/** Where a form's answers are kept. */
export interface AnswerKeeper<Draft extends Answers> {
  readonly draft: Draft;
  subscribe(listener: () => void): unknown;
  edit(edit: (draft: Draft) => Draft): void;
}

/** Asks whether a change is worth this many signatures. */
type Warning = (signatures: number) => Promise<boolean>;

/** What the renderer draws and changes. A path is a field's key, or as `tasks.2.hazard`. */
export class FormState<Draft extends Answers = Answers> extends Observable {
  protected sheet: Sheet;
  private readonly states = new Map<string, FieldState>();
  /** How often the form has been found wanting, and the path of the first problem the last time. */
  private refusals = { count: 0, path: '' };
  private warn?: Warning;
  protected openWarning?: Promise<boolean>;

  constructor(
    form: CompiledForm,
    readonly decimalMark: DecimalMark,
    private readonly kept: AnswerKeeper<Draft>,
  ) {
    super();
    this.sheet = new Sheet(form, kept.draft.values, decimalMark);
    kept.subscribe(() => {
      const remembered = [...this.states.keys()].filter((path) => this.field(path).remembered);
      this.announce([...this.sheet.update(kept.draft.values), ...remembered]);
    });
  }

  get form(): CompiledForm {
    return this.sheet.form;
  }

  /** As they were entered, hidden ones too. */
  get answers(): FormValues {
    return this.kept.draft.values;
  }

  /** The same object until something in it changes. */
  field(path: string): FieldState {
    return this.states.get(path) ?? this.refresh(path);
  }

  /** Takes effect at once, unless it changes what was signed. False if the person then keeps the signatures. */
  answer(path: string, answer: FormValue): Promise<boolean> {
    const edit = (draft: Draft): Draft => ({
      ...draft,
      values: withAnswer(draft.values, path, answer),
      remembered: draft.remembered.filter((other) => other !== path),
    });
    return this.change(edit, this.signaturesLostTo(path, answer));
  }

  /** While nothing is there to give the warning, a signed form does not change. */
  warnWith(warn: Warning | undefined): void {
    this.warn = warn;
  }

  /** The path in a submission of the first problem that signing will not mend. */
  firstUnfinished(): string | undefined {
    for (const [path] of this.sheet.problems()) if (!this.signsAt(path)) return `values.${path}`;
    return undefined;
  }

  /** Shows every problem, and scrolls to the one at this path in a submission. */
  showProblems(path: string): void {
    this.refusals = { count: this.refusals.count + 1, path };
    this.announce(this.states.keys());
  }

  attentionOn(path: string): number {
    return this.refusals.path === path ? this.refusals.count : 0;
  }

  /** For a template that is still being written. */
  replaceForm(form: CompiledForm): void {
    this.sheet = new Sheet(form, this.answers, this.decimalMark);
    this.announce(this.states.keys());
  }

  /** `lost` are the signatures that the change costs. They go in the same write, so none outlives its answers. */
  protected async change(edit: (draft: Draft) => Draft, lost = this.signatures): Promise<boolean> {
    if (lost.length === 0) {
      this.kept.edit(edit);
      return true;
    }
    this.openWarning ??= this.warn?.(lost.length).finally(() => (this.openWarning = undefined));
    if (!(await this.openWarning)) return false;
    this.kept.edit((draft) => {
      const edited = edit(draft);
      return { ...edited, values: withoutSignatures(this.form, edited.values, lost) };
    });
    return true;
  }

  protected get crewSignatures(): string[] {
    return signersIn(this.form, this.answers).flatMap(({ signature }) => signature ?? []);
  }

  private get signatures(): string[] {
    return this.signaturesIn(this.answers);
  }

  private signaturesIn(answers: FormValues): string[] {
    return [...imagesIn(this.form, answers, 'signature').values()];
  }

  private signsAt(path: string): boolean {
    const step = this.form.steps.get(path.slice(path.lastIndexOf('.') + 1));
    return step !== undefined && isSigning(step.field);
  }

  private signaturesLostTo(path: string, answer: FormValue): string[] {
    if (this.signsAt(path) || this.signatures.length === 0) return [];
    const fields = [...this.form.fields.values()];
    const answers = withAnswer(this.answers, path, answer);
    const before = this.sheet.values();
    const after = new Sheet(this.form, answers, this.decimalMark).values();
    if (sameValue(signedContent(fields, before), signedContent(fields, after))) return [];
    const signed = new Map(signedAbove(fields, before));
    const standing = new Map(signedAbove(fields, after));
    const outdated = (key: string): boolean => !sameValue(signed.get(key), standing.get(key));
    return [...this.crewSignatures, ...this.signaturesIn(answers).filter(outdated)];
  }

  private refresh(path: string): FieldState {
    const before = this.states.get(path);
    const state = {
      ...this.sheet.cell(path),
      remembered: this.kept.draft.remembered.includes(path),
      checked: this.refusals.count > 0,
      attention: this.attentionOn(`values.${path}`),
    };
    if (before && JSON.stringify(before) === JSON.stringify(state)) return before;
    this.states.set(path, state);
    return state;
  }

  private announce(paths: Iterable<string>): void {
    for (const path of paths) this.refresh(path);
    this.notify();
  }
}

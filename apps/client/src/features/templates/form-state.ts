import {
  isSigning,
  sameValue,
  Sheet,
  signedContent,
  signersIn,
  withAnswer,
  withoutCrewSignatures,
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

  /** Takes effect at once, unless a crew has signed. False if the person then keeps the signatures. */
  async answer(path: string, answer: FormValue): Promise<boolean> {
    const edit = (draft: Draft): Draft => ({
      ...draft,
      values: withAnswer(draft.values, path, answer),
      remembered: draft.remembered.filter((other) => other !== path),
    });
    if (!this.keepsWhatWasSigned(path, answer)) return this.change(edit);
    this.kept.edit(edit);
    return true;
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

  /** Changes what a crew signs. Their signatures go in the same write, so none outlives its answers. */
  protected async change(edit: (draft: Draft) => Draft): Promise<boolean> {
    if (this.signatures > 0) {
      this.openWarning ??= this.warn?.(this.signatures).finally(
        () => (this.openWarning = undefined),
      );
      if (!(await this.openWarning)) return false;
    }
    this.kept.edit((draft) => {
      const edited = edit(draft);
      return { ...edited, values: withoutCrewSignatures(this.form, edited.values) };
    });
    return true;
  }

  private get signatures(): number {
    return signersIn(this.form, this.answers).filter(({ signature }) => signature).length;
  }

  private signsAt(path: string): boolean {
    const step = this.form.steps.get(path.slice(path.lastIndexOf('.') + 1));
    return step !== undefined && isSigning(step.field);
  }

  private keepsWhatWasSigned(path: string, answer: FormValue): boolean {
    if (this.signsAt(path)) return true;
    if (this.signatures === 0) return false;
    const content = (sheet: Sheet): FormValues =>
      signedContent(this.form.fields.values(), sheet.values());
    const after = new Sheet(this.form, withAnswer(this.answers, path, answer), this.decimalMark);
    return sameValue(content(this.sheet), content(after));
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

import type { DraftContent, DraftField } from '@safety/contract';
import type { FieldType } from '@safety/domain';
import { ObservableState } from '../../../../core/observable';
import type { DraftSaver } from './draft-saver';
import {
  changeField,
  copyOf,
  insertField,
  moveField,
  moveSection,
  removeField,
  type Place,
} from './edits';
import { blankField, groupOf } from './outline';
import { pageOfField } from './pages';

const MAX_UNDO = 200;

export interface EditorState {
  past: readonly DraftContent[];
  future: readonly DraftContent[];
  page: number;
  /** The field whose settings are open. */
  openId?: string;
  /** The open field was just added, so what it still lacks is not yet a mistake. */
  fresh?: boolean;
  /** Where the screen is to scroll: to a field's id, or to a property of the form or of that field. */
  pointer?: { id?: string; property?: string; count: number };
  /** The field that the last edit deleted. */
  deleted?: DraftField;
}

/** What the person does to a draft, with the way back. */
export class Editor extends ObservableState<EditorState> {
  private lastInput?: string;
  private pointings = 0;

  constructor(readonly saver: DraftSaver) {
    super({ past: [], future: [], page: 0 });
  }

  get fields(): DraftField[] {
    return this.saver.state.content.fields;
  }

  /** Changes that follow each other in one `input` are undone together. */
  edit(changes: Partial<DraftContent>, input?: string): void {
    const { content } = this.saver.state;
    const { past } = this.state;
    const continues = input !== undefined && input === this.lastInput;
    this.lastInput = input;
    this.saver.change({ ...content, ...changes });
    this.update({
      past: continues ? past : [...past, content].slice(-MAX_UNDO),
      future: [],
      deleted: undefined,
    });
  }

  readonly undo = (): void => this.step('past');
  readonly redo = (): void => this.step('future');

  private step(toward: 'past' | 'future'): void {
    const away = toward === 'past' ? 'future' : 'past';
    const content = this.state[toward].at(-1);
    if (!content) return;
    this.lastInput = undefined;
    this.update({
      [toward]: this.state[toward].slice(0, -1),
      [away]: [...this.state[away], this.saver.state.content],
      deleted: undefined,
    });
    this.saver.change(content);
  }

  toggle(id: string): void {
    if (this.state.openId === id) this.update({ openId: undefined });
    else this.pointAt(id);
  }

  pointAt(id: string | undefined, property?: string, fresh = false): void {
    const page = id ? pageOfField(this.fields, id) : this.state.page;
    this.update({ openId: id, fresh, page, pointer: { id, property, count: ++this.pointings } });
  }

  readonly turnTo = (page: number): void => {
    this.update({ page });
    this.pointAt(undefined, 'fields');
  };

  change(id: string, changes: Partial<DraftField>, input?: string): void {
    const fields = changeField(this.fields, id, changes, this.saver.state.bench.publishedKeys);
    this.edit({ fields }, input && `${id} ${input}`);
  }

  add(type: FieldType, place: Place): void {
    this.addCopy({ ...blankField('', type), ...(type === 'group' && { fields: [] }) }, place);
  }

  duplicate(field: DraftField, label: string): void {
    const groupId = groupOf(this.fields, field.id)?.id;
    this.addCopy({ ...field, label }, { groupId, afterId: field.id });
  }

  /** Moves a field `by` places among its peers. A section takes its fields along. */
  move({ id, type }: DraftField, by: number): void {
    if (type !== 'section') return this.moveAlone(id, by);
    this.edit({ fields: moveSection(this.fields, id, by) });
    this.pointAt(id);
  }

  moveAlone(id: string, by: number): void {
    this.edit({ fields: moveField(this.fields, id, by) });
    if (pageOfField(this.fields, id) !== this.state.page) this.pointAt(id);
  }

  remove(field: DraftField): void {
    this.edit({ fields: removeField(this.fields, field.id) });
    this.update({ deleted: field });
  }

  private addCopy(original: DraftField, place: Place): void {
    const field = copyOf(original, this.fields, this.saver.state.bench.publishedKeys);
    this.edit({ fields: insertField(this.fields, field, place) });
    this.pointAt(field.id, 'label', true);
  }
}

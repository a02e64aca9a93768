import type { FormValues } from '@safety/domain';
import { Observable } from '../../core/observable';
import type { AnswerKeeper, Answers } from './form-state';

export class MemoryKeeper extends Observable implements AnswerKeeper<Answers> {
  draft: Answers;

  constructor(values: FormValues) {
    super();
    this.draft = { values, remembered: [] };
  }

  edit(edit: (draft: Answers) => Answers): void {
    this.draft = edit(this.draft);
    this.notify();
  }
}

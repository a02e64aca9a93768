import type { FormValues } from '@safety/domain';
import type { AnswerKeeper, Answers } from './form-state';

export function keptInMemory(values: FormValues): AnswerKeeper<Answers> {
  const listeners = new Set<() => void>();
  let draft: Answers = { values, remembered: [] };
  return {
    get draft() {
      return draft;
    },
    subscribe: (listener) => listeners.add(listener),
    edit(edit) {
      draft = edit(draft);
      for (const listener of listeners) listener();
    },
  };
}

import { calendarDate, instant, type HistoryChange, type HistoryEntry } from '@safety/contract';
import { formatDate, formatMoment } from '../../../ui';
import { useFieldStrings } from './field-strings';
import { useSentenceStrings } from './sentence-strings';

/** What the operator's commands do. Anything else that nobody did, the server did by itself. */
const BY_OPERATOR = ['created', 'changed', 'deactivated', 'reactivated', 'verified', 'mfa reset'];

/** Fields whose values are the product's own keywords, not users' text. */
const KEYWORDS =
  /^(format|include|kind|outcome|overdue|plan|records|repeat|result|role|show|state|status|verification|weekdays)$/;
/** Fields that may hold a day or a time. */
const DATED = /(On|At|From|To)$|^(at|date|from|to)$/;

/** "teamIds" is "Teams", and "audit-pack" is "Audit pack". */
function spellOut(key: string): string {
  const words = key.replace(/Id(s?)$|Key$/, '$1').replace(/[-_]|(?=[A-Z])/g, ' ');
  return words
    .trim()
    .toLowerCase()
    .replace(/^./, (first) => first.toUpperCase());
}

interface Wording {
  kind: (kind: string) => string;
  actor: (entry: HistoryEntry) => string;
  sentence: (entry: HistoryEntry) => string;
  field: (kind: string, change: HistoryChange) => string;
  value: (change: HistoryChange, value: HistoryChange['to'][number]) => string;
}

/** Takes its words from the tables, and spells out any key that they lack. */
export function useWording(): Wording {
  const sentences = useSentenceStrings();
  const fields = useFieldStrings();
  const first = (t: typeof fields, keys: string[], values = {}): string | undefined =>
    keys.map((key) => t(key, values)).find((words, index) => words !== keys[index]);

  const kind: Wording['kind'] = (key) => first(sentences, [`kind.${key}`]) ?? spellOut(key);
  const actor: Wording['actor'] = (entry) =>
    entry.actor?.name ?? sentences(BY_OPERATOR.includes(entry.action) ? 'operator' : 'server');

  return {
    kind,
    actor,

    sentence(entry) {
      const { name } = entry.record;
      const form = name ? 'named' : 'unnamed';
      const noun = { kind: kind(entry.kind).toLowerCase(), name };
      const record = first(sentences, [`${form}.${entry.kind}`, form], noun) ?? '';
      const parts = { actor: actor(entry), action: spellOut(entry.action).toLowerCase(), record };
      const keys = [`did.${entry.kind}.${entry.action}`, `did.${entry.action}`];
      return first(sentences, keys, { ...parts, name }) ?? sentences('did', parts);
    },

    field(key, { field, type }) {
      if (type === 'custom') return field;
      return first(fields, [`${key}.${field}`, field]) ?? spellOut(field);
    },

    value({ field, type }, value) {
      const text = String(value);
      if (typeof value === 'boolean') return fields(text);
      if (type === 'custom') return text;
      if (KEYWORDS.test(field)) return first(fields, [`${field}=${text}`, text]) ?? spellOut(text);
      if (!DATED.test(field)) return text;
      if (calendarDate.safeParse(text).success) return formatDate(text);
      return instant.safeParse(text).success ? formatMoment(text) : text;
    },
  };
}

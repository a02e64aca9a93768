import { calendarDate, instant, type HistoryChange, type HistoryEntry } from '@safety/contract';
import { formatCount, formatDate, formatMoment } from '../../../ui/format';
import { useFieldStrings } from './field-strings';
import { useSentenceStrings } from './sentence-strings';

/** What the operator's commands do. Anything else that nobody did, the server did by itself. */
const BY_OPERATOR = ['created', 'changed', 'deactivated', 'reactivated', 'verified', 'mfa reset'];

/** Fields whose values are the product's own keywords, not users' text. */
const KEYWORDS =
  /^(format|include|kind|language|of|outcome|overdue|plan|records|repeat|result|role|show|state|status|verification|weekdays)$/;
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
      // An export is stored under the English name of its list.
      const list = entry.kind === 'export' && first(sentences, [`export.${entry.record.name}`]);
      const name = list || entry.record.name;
      const form = name ? 'named' : 'unnamed';
      const record = first(sentences, [`${form}.${entry.kind}`, form], { name }) ?? '';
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
      const keyword = KEYWORDS.test(field) && first(fields, [`${field}=${text}`]);
      if (keyword) return keyword;
      if (typeof value === 'number') return formatCount(value);
      if (!DATED.test(field)) return text;
      if (calendarDate.safeParse(text).success) return formatDate(text);
      return instant.safeParse(text).success ? formatMoment(text) : text;
    },
  };
}

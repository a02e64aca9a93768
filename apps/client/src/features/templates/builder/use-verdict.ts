import type { DraftContent } from '@safety/contract';
import { useEffect, useMemo, useState } from 'react';
import { decimalMark } from '../../../ui/language/current';
import { judge, type Verdict } from './model/verdict';

const PAUSE_MS = 200;

/** The draft as it was at the last pause in typing, and its verdict. No keystroke waits for either. */
export function useVerdict(content: DraftContent): [judged: DraftContent, verdict: Verdict] {
  const [judged, setJudged] = useState(content);
  useEffect(() => {
    const timer = setTimeout(() => setJudged(content), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return [judged, useMemo(() => judge(judged, decimalMark()), [judged])];
}

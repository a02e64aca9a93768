import type { ImportQuestion } from '@safety/contract';
import type { Translate } from '../../core/language';

/** Stops an import until the admin has said what the file means. */
export class OpenQuestions extends Error {
  readonly questions: ImportQuestion[];

  constructor(...questions: ImportQuestion[]) {
    super();
    this.questions = questions;
  }
}

export function askWhatDatesAre(t: Translate, heading: string): ImportQuestion {
  return {
    id: 'datesAre',
    message: t(
      'Are the dates, such as those under “{{heading}}”, completion dates or expiry dates?',
      { heading },
    ),
    options: [
      { label: t('Completion dates'), answer: { datesAre: 'completion' } },
      { label: t('Expiry dates'), answer: { datesAre: 'expiry' } },
    ],
  };
}

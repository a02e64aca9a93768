import type { ImportQuestion } from '@safety/contract';

/** Stops an import until the admin has said what the file means. */
export class Unclear extends Error {
  readonly questions: ImportQuestion[];

  constructor(...questions: ImportQuestion[]) {
    super();
    this.questions = questions;
  }
}

export function askWhatDatesAre(heading: string): ImportQuestion {
  return {
    id: 'datesAre',
    message: `Are the dates, such as those under “${heading}”, completion dates or expiry dates?`,
    options: [
      { label: 'Completion dates', answer: { datesAre: 'completion' } },
      { label: 'Expiry dates', answer: { datesAre: 'expiry' } },
    ],
  };
}

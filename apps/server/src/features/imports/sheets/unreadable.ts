/** Refuses the whole file. Its message names the cause. */
export class Unreadable extends Error {
  constructor(
    message: string,
    readonly tooLarge = false,
  ) {
    super(message);
  }
}

export const OTHER_FORMAT = 'This is not a CSV or XLSX file. Save it as one of those.';

export function overLimit(limit: number, unit: string): Unreadable {
  const amount = `${limit.toLocaleString('en')} ${unit}`;
  return new Unreadable(`The file is over the limit of ${amount}. Import it in parts.`, true);
}

import { readdirSync } from 'node:fs';

export const ID = '11111111-1111-4111-8111-111111111111';
const NOW = new Date().toISOString();

/** Each file in feeds/ gives one row for each of a feature's feeds, so that every route has something to show. */
const rows = Object.assign(
  {},
  ...readdirSync('test/feeds').map((file) =>
    jest.requireActual(`./feeds/${file}`).rows({ ID, NOW }),
  ),
);

export const me = rows.account;

/** Answers the pull, and is out of reach for everything else. */
export function answerPulls() {
  const changes = Object.entries(rows).map(([feed, row]) => ({ feed, id: row.id ?? ID, row }));
  global.fetch = jest.fn(async (url) => {
    if (!url.startsWith('https://safety.example.com/api/changes'))
      throw new TypeError('Network request failed');
    const page = {
      afresh: false,
      database: 'd',
      changes,
      cursor: 'c',
      more: false,
      serverTime: NOW,
    };
    return { status: 200, text: async () => JSON.stringify(page) };
  });
}

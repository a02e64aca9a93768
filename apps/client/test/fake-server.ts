export const ID = '11111111-1111-4111-8111-111111111111';
const now = new Date().toISOString();

export const me = { id: ID, orgId: ID, name: 'Ada Admin', email: 'ada@example.com', role: 'admin' };

/** One row of each feed, all with the one id, so that every route has something to show. */
const rows = {
  organization: { name: 'Ridgeline', timeZone: 'America/Vancouver' },
  account: me,
  certificates: {
    userId: ID,
    name: 'First aid',
    issuer: 'Harbour School',
    issuedOn: '2024-03-01',
    expiresOn: '2027-03-01',
    fileKey: ID,
    verifiedAt: null,
    updatedAt: now,
    deleted: false,
    rowVersion: 1,
  },
};

/** Answers the pull, and is out of reach for everything else. */
export function answerPulls() {
  const changes = Object.entries(rows).map(([feed, row]) => ({ feed, id: row.id ?? ID, row }));
  global.fetch = jest.fn(async (url) => {
    if (!url.startsWith('https://safety.example.com/api/changes'))
      throw new TypeError('Network request failed');
    const page = { afresh: false, changes, cursor: 'c', more: false, serverTime: now };
    return { status: 200, text: async () => JSON.stringify(page) };
  });
}

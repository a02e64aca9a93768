export const rows = ({ ID }) => ({
  organization: { name: 'Ridgeline', timeZone: 'America/Vancouver' },
  account: { id: ID, orgId: ID, name: 'Ada Admin', email: 'ada@example.com', role: 'admin' },
});

export const rows = ({ ID }) => ({
  reminders: { kind: 'certificate', recordId: ID, expiresOn: '2027-03-01', dueOn: '2026-12-31' },
});

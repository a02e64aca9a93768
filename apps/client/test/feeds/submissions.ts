export const rows = ({ ID, NOW }) => ({
  submissions: {
    templateId: ID,
    templateVersion: 1,
    title: 'Ladder inspection',
    userId: ID,
    assetId: null,
    siteId: null,
    state: 'synced',
    values: { text: 'Sound', number: 2.4, select: 'Yard', checkbox: true, calc: 4.8 },
    attachments: [],
    createdAt: NOW,
    submittedAt: NOW,
    receivedAt: NOW,
  },
  formDefaults: { values: { select: 'Yard', checkbox: true }, submittedAt: NOW },
});

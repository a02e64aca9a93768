export const rows = ({ ID, NOW }) => ({
  certificateTypes: {
    name: 'First aid',
    spellings: ['OFA 1'],
    topic: 'Emergencies',
    validMonths: 36,
    retired: false,
  },
  certificates: {
    typeId: ID,
    userId: ID,
    name: 'First aid',
    issuer: 'Harbour School',
    issuedOn: '2024-03-01',
    expiresOn: '2027-03-01',
    fileKey: ID,
    verifiedAt: null,
    updatedAt: NOW,
    deleted: false,
    rowVersion: 1,
  },
});

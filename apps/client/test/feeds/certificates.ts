export const rows = ({ ID, NOW }) => ({
  certificates: {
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

export const rows = ({ ID, NOW }) => ({
  documents: {
    folderId: ID,
    title: 'Lockout',
    kind: 'sop',
    fileKey: ID,
    earlierFileKeys: [],
    fileSize: 1000,
    publishedAt: NOW,
  },
});

export const rows = ({ ID, NOW }) => ({
  documents: {
    folderId: ID,
    title: 'Lockout',
    kind: 'sop',
    archived: false,
    revision: 1,
    fileKey: ID,
    fileSize: 1000,
    publishedAt: NOW,
    revisions: [{ revision: 1, fileKey: ID, note: '', authorId: ID, publishedAt: NOW }],
  },
  signOffs: {
    documentId: ID,
    userId: ID,
    asked: true,
    signedRevision: null,
    signedAt: null,
    rowVersion: 1,
  },
});

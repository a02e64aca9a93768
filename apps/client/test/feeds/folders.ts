export const rows = ({ ID }) => ({
  folders: { orgId: ID, parentId: null, name: 'Procedures' },
});

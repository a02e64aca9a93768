export const rows = ({ ID }) => ({
  requirements: {
    kind: 'course',
    targetId: ID,
    name: 'Ladder safety',
    topic: 'Working at height',
    retired: false,
    jobTitle: null,
    siteId: null,
    validMonths: 24,
    revision: null,
  },
});

export const rows = ({ ID, NOW }) => ({
  assignedForms: {
    templateId: ID,
    repeat: 'once',
    weekdays: [],
    startsOn: '2020-03-02',
    dueOn: '2199-03-02',
    assignedAt: new Date(Date.parse(NOW) + 1).toISOString(),
    lastSubmittedAt: null,
    doneAsOf: null,
  },
});

export function rows({ ID }) {
  const person = {
    id: ID,
    orgId: ID,
    name: 'Ada Admin',
    email: 'ada@example.com',
    role: 'admin',
    photoUrl: null,
    photoKey: null,
    mfaEnabled: false,
    language: 'en',
    languageChosen: false,
    active: true,
    anonymous: false,
    phone: '604 555 0100',
    jobTitle: 'Safety manager',
    employeeNumber: '0001',
    siteId: ID,
  };
  return {
    organization: {
      name: 'Ridgeline',
      timeZone: 'America/Vancouver',
      firstStepsOpen: false,
      rowVersion: 1,
    },
    sites: { name: 'North yard', closed: false },
    account: person,
    directory: person,
    members: person,
    teams: { orgId: ID, name: 'North crew', supervisorId: ID, memberIds: [ID] },
  };
}

import { defineStrings } from '../../ui';

export const useStrings = defineStrings('organization', {
  title: 'Organization',
  details: 'Details',
  editDetails: 'Edit details',
  name: 'Name',
  timeZone: 'Time zone',
  timeZoneHint:
    'A certificate is good until its expiry day ends in this zone. Forms that were already sent are counted again by its days, so a done day can become a missed one.',

  sites: 'Sites',
  siteCount_one: '{{count}} open site',
  siteCount_other: '{{count}} open sites',
  addSite: 'Add site',
  editSite: 'Edit site',
  closed: 'Closed',
  closedHint: 'A closed site is no longer offered. People and records that have it keep it.',
  noSites: 'No sites yet',
  noSitesMessage: 'Add your yards, shops and job sites, and then place people at them.',

  subscription: 'Subscription',
  plan: 'Plan',
  free: 'Free',
  pro: 'Pro',
  proPlan: 'Pro plan',
  active: 'Active',
  paidFeatures: 'Assets, Lone Worker and the form assistant',
  includes: 'Includes {{features}}.',
  planActive: 'The plan is active',
  planActiveHint: '{{features}} need an active Pro plan. No record is removed when it lapses.',
  changePlan: 'Change the plan',
});

import { hourInSeoul } from './time.js';

// The public documents, and the parts of them that screens link to.
export const DOCUMENT_PATHS = {
  terms: '/terms',
  reviewRules: '/terms#reviews',
  locationTerms: '/location-terms',
  privacy: '/privacy',
  nameSharing: '/privacy#shops',
  ownerTerms: '/owner-terms',
  support: '/support',
};

// A document's version is the day that it took effect. Changing one asks every customer who agreed
// to it again. Only the server reads these, so the installed apps need no update.
export const DOCUMENT_VERSIONS = {
  terms: '2027-01-08',
  locationTerms: '2027-01-08',
  privacy: '2027-01-08',
  ownerTerms: '2027-01-08',
};

// Each kind of consent, with the version of the document that describes it.
export const CONSENT_VERSIONS = {
  age: DOCUMENT_VERSIONS.terms,
  terms: DOCUMENT_VERSIONS.terms,
  locationTerms: DOCUMENT_VERSIONS.locationTerms,
  nameSharing: DOCUMENT_VERSIONS.privacy,
  notifyEnabled: DOCUMENT_VERSIONS.privacy,
  nightAlerts: DOCUMENT_VERSIONS.privacy,
  ownerTerms: DOCUMENT_VERSIONS.ownerTerms,
};

export const REQUIRED_CONSENTS = {
  customer: ['age', 'terms', 'locationTerms', 'nameSharing'],
  owner: ['ownerTerms'],
};

// From 21:00 to 08:00, Korean law wants a separate consent for advertising.
export function isNightInSeoul(now = new Date()) {
  const hour = hourInSeoul(now);
  return hour >= 21 || hour < 8;
}

import { formatsIn, readClock } from './formats.js';

const { number, date } = formatsIn('en');

export const en = {
  date,
  time(time) {
    const { digits, isMorning } = readClock(time);
    return `${digits}\u00a0${isMorning ? 'AM' : 'PM'}`;
  },
  today: 'Today',
  tomorrow: 'Tomorrow',
  nextDay: (end) => `${end} the next day`,
  won: (amount) => `₩${number(amount)}`,

  siteName: 'Hanip',
  forOwners: 'For shop owners',
  about: 'About Hanip',
  contact: 'Contact',
  privacyOfficer: 'Privacy officer',
  support: 'Support',
  terms: 'Terms of service',
  locationTerms: 'Location terms',
  privacy: 'Privacy policy',
  ownerTerms: "Owners' terms",
  reachUs: 'How to reach us',
  inEffect: (day) => `In effect from ${day}`,
  tryAgain: 'Try again',

  categories: {
    cafe: 'Café',
    bakery: 'Bakery',
    dessert: 'Dessert',
    korean: 'Korean',
    asian: 'Asian',
    western: 'Western',
    snack: 'Snack',
    bar: 'Bar',
  },

  steps: {
    title: 'How it works',
    find: { title: 'Find a shop', detail: 'The map shows who has something free right now.' },
    scan: { title: 'Scan its code', detail: 'Walk over, and scan the QR code at the counter.' },
    enjoy: { title: 'Enjoy a bite', detail: "Show your screen to the staff, and it's yours." },
  },

  home: {
    tagline: 'A bite on the house, just around the corner',
    lead: 'In their quiet hours, cafés and restaurants near you give one menu item away. No purchase needed.',
    coffee: 'Americano',
    bread: 'Salt bread',
    cake: 'Cupcake',
    regionsTitle: 'Where Hanip is open',
    noRegions: "Hanip hasn't opened in any area yet.",
    moreRegions: (count) => `And ${number(count)} more. The map in the app says if yours is one.`,
    ownersTitle: 'Turn quiet hours into new regulars',
    ownersLead:
      'You choose the item, the hours and how many to give. Hanip shows your shop to people a short walk away.',
    ownersAction: 'Open the owner center',
  },

  shop: {
    rating: 'Rating out of 5:',
    reviews: (count) => (count === 1 ? '1 review' : `${number(count)} reviews`),
    open: 'Open in Hanip',
    onComputer: 'Hanip is a phone app, so open this page on your phone.',
    noOffer: {
      title: 'No offer is planned yet',
      detail: 'Bookmark this shop in the app to hear when one starts.',
    },
    unlisted: {
      title: "This shop isn't on Hanip now",
      detail: 'The app shows other shops nearby.',
    },
  },

  offer: {
    now: 'Free now',
    next: 'Next offer',
    free: 'Free',
    noPurchase: 'no purchase needed',
    left: (count) => `${number(count)} left`,
    until: (end) => `Until ${end}`,
    between: ({ day, start, end }) => `${day}, ${start} to ${end}`,
  },

  notFound: {
    title: "We can't find that shop",
    description: "The link may be cut short, or the shop hasn't opened on Hanip yet.",
  },
  failure: {
    title: 'Hanip is unavailable for a moment',
    description: 'Please try again shortly.',
  },
};

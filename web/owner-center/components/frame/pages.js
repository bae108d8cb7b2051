import {
  mdiCalendarClockOutline,
  mdiChartBar,
  mdiQrcode,
  mdiSilverwareForkKnife,
  mdiStarOutline,
  mdiStoreEditOutline,
  mdiStorefrontOutline,
  mdiTabletCellphone,
} from '@mdi/js';

// A phone has a tab for each of these, and lists the others under More.
export const MAIN_PAGES = [
  { path: '', title: 'today.title', icon: mdiStorefrontOutline },
  { path: '/quiet-hours', title: 'quietHours.title', icon: mdiCalendarClockOutline },
  { path: '/reviews', title: 'reviews.title', icon: mdiStarOutline },
  { path: '/results', title: 'results.title', icon: mdiChartBar },
];

export const OTHER_PAGES = [
  { path: '/menu', title: 'menu.title', icon: mdiSilverwareForkKnife },
  { path: '/poster', title: 'poster.title', icon: mdiQrcode },
  { path: '/counters', title: 'counters.title', icon: mdiTabletCellphone },
  { path: '/details', title: 'shop.detailsTitle', icon: mdiStoreEditOutline },
];

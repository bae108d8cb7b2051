import {
  mdiAccountOutline,
  mdiDomain,
  mdiFlagOutline,
  mdiHistory,
  mdiLifebuoy,
  mdiMapOutline,
  mdiStorefrontOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import AccountList from './components/accounts/AccountList';
import RegionList from './components/regions/RegionList';
import ReviewList from './components/reviews/ReviewList';
import ShopList from './components/shops/ShopList';
import AccountsView from './views/AccountsView';
import ActivityView from './views/ActivityView';
import CompanyView from './views/CompanyView';
import OverviewView from './views/OverviewView';
import ProblemsView from './views/ProblemsView';
import RegionsView from './views/RegionsView';
import ReviewsView from './views/ReviewsView';
import ShopsView from './views/ShopsView';

// The console's pages, in the navigation's order. A page is at /<name>/:id?, and its title is the
// text <name>.title. It may also have:
//   waitingPath    a call that gives { count }, shown beside its title in the navigation and on Overview
//   SearchResults  a component that takes { q } and draws the page's part of a search
export default [
  { name: 'overview', icon: mdiViewDashboardOutline, View: OverviewView },
  {
    name: 'shops',
    icon: mdiStorefrontOutline,
    View: ShopsView,
    waitingPath: '/operator/shops/waiting',
    SearchResults: ShopList,
  },
  {
    name: 'problems',
    icon: mdiLifebuoy,
    View: ProblemsView,
    waitingPath: '/operator/problems/waiting',
  },
  {
    name: 'reviews',
    icon: mdiFlagOutline,
    View: ReviewsView,
    waitingPath: '/operator/reviews/waiting',
    SearchResults: ReviewList,
  },
  { name: 'accounts', icon: mdiAccountOutline, View: AccountsView, SearchResults: AccountList },
  { name: 'regions', icon: mdiMapOutline, View: RegionsView, SearchResults: RegionList },
  { name: 'activity', icon: mdiHistory, View: ActivityView },
  { name: 'company', icon: mdiDomain, View: CompanyView },
];

import { mdiDomain, mdiHistory, mdiMapOutline } from '@mdi/js';
import RegionList from './components/regions/RegionList';
import ActivityView from './views/ActivityView';
import CompanyView from './views/CompanyView';
import RegionsView from './views/RegionsView';

// The console's pages, in the navigation's order. A page is at /<name>/:id?, and its title is the
// text <name>.title. It may also have:
//   waitingPath    a call that gives { count }, shown beside its title in the navigation
//   SearchResults  a component that takes { q } and draws the page's part of a search
export default [
  { name: 'regions', icon: mdiMapOutline, View: RegionsView, SearchResults: RegionList },
  { name: 'activity', icon: mdiHistory, View: ActivityView },
  { name: 'company', icon: mdiDomain, View: CompanyView },
];

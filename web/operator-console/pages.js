import { mdiHistory } from '@mdi/js';
import ActivityView from './views/ActivityView';

// The console's pages, in the navigation's order. A page is at /<name>/:id?, and its title is the
// text <name>.title. It may also have:
//   waitingPath    a call that gives { count }, shown beside its title in the navigation
//   SearchResults  a component that takes { q } and draws the page's part of a search
export default [{ name: 'activity', icon: mdiHistory, View: ActivityView }];

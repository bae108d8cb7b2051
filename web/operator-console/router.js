import { createBrowserRouter } from 'react-router';
import GuestFrame from '../shared/components/frame/GuestFrame';
import RootFrame from '../shared/components/frame/RootFrame';
import CrashView from '../shared/views/CrashView';
import ConsoleFrame from './components/frame/ConsoleFrame';
import pages from './pages';
import HomeView from './views/HomeView';
import SearchView from './views/SearchView';
import SetPasswordView from './views/SetPasswordView';
import SignInView from './views/SignInView';

const guestRoutes = [
  { path: 'sign-in', Component: SignInView },
  { path: 'set-password', Component: SetPasswordView },
];

const operatorRoutes = [
  { index: true, Component: HomeView },
  ...pages.map(({ name, View }) => ({ path: `${name}/:id?`, Component: View })),
  { path: 'search', Component: SearchView },
  { path: '*', Component: HomeView },
];

const root = {
  Component: RootFrame,
  ErrorBoundary: CrashView,
  children: [
    { Component: GuestFrame, children: guestRoutes },
    { Component: ConsoleFrame, children: operatorRoutes },
  ],
};

export default createBrowserRouter([root], { basename: '/operator-console' });

import { createBrowserRouter } from 'react-router';
import GuestFrame, { GuestLayout } from '../shared/components/frame/GuestFrame';
import RootFrame from '../shared/components/frame/RootFrame';
import CrashView from '../shared/views/CrashView';
import CounterFrame from './components/counters/CounterFrame';
import OwnerFrame from './components/frame/OwnerFrame';
import ShopFrame from './components/frame/ShopFrame';
import AccountView from './views/AccountView';
import CountersView from './views/CountersView';
import DisconnectedView from './views/DisconnectedView';
import HomeView from './views/HomeView';
import MenuView from './views/MenuView';
import PairView from './views/PairView';
import PosterView from './views/PosterView';
import QuietHoursView from './views/QuietHoursView';
import RegisterShopView from './views/RegisterShopView';
import ResetPasswordView from './views/ResetPasswordView';
import ResultsView from './views/ResultsView';
import ReviewsView from './views/ReviewsView';
import ShopDetailsView from './views/ShopDetailsView';
import SignInView from './views/SignInView';
import SignUpView from './views/SignUpView';
import TodayView from './views/TodayView';

const guestRoutes = [
  { path: 'sign-in', Component: SignInView },
  { path: 'sign-up', Component: SignUpView },
  { path: 'reset-password', Component: ResetPasswordView },
  { path: 'disconnected', Component: DisconnectedView },
];

const shopRoutes = [
  { index: true, Component: TodayView },
  { path: 'menu', Component: MenuView },
  { path: 'quiet-hours', Component: QuietHoursView },
  { path: 'poster', Component: PosterView },
  { path: 'counters', Component: CountersView },
  { path: 'reviews', Component: ReviewsView },
  { path: 'results', Component: ResultsView },
  { path: 'details', Component: ShopDetailsView },
];

const ownerRoutes = [
  { index: true, Component: HomeView },
  { path: 'account', Component: AccountView },
  { path: 'register', Component: RegisterShopView },
  { path: 'shops/:shopId', Component: ShopFrame, children: shopRoutes },
  { path: '*', Component: HomeView },
];

const root = {
  Component: RootFrame,
  ErrorBoundary: CrashView,
  children: [
    { Component: GuestFrame, children: guestRoutes },
    { Component: GuestLayout, children: [{ path: 'pair', Component: PairView }] },
    { Component: CounterFrame, children: [{ path: 'counter', Component: TodayView }] },
    { Component: OwnerFrame, children: ownerRoutes },
  ],
};

// Not Vite's base, whose closing slash would leave /owner-center itself unmatched.
export default createBrowserRouter([root], { basename: '/owner-center' });

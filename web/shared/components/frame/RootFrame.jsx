import { Outlet, ScrollRestoration } from 'react-router';
import { useLiveUpdates } from '../../api/queries';
import Confirmation from '../modals/Confirmation';
import Toast from '../Toast';
import useIgnoreDoublePress from './useIgnoreDoublePress';

export default function RootFrame() {
  useLiveUpdates('shop:changed');
  useIgnoreDoublePress();

  return (
    <>
      <Outlet />
      <Confirmation />
      <Toast />
      <ScrollRestoration />
    </>
  );
}

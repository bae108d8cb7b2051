import { Outlet, ScrollRestoration } from 'react-router';
import useIgnoreDoublePress from '../../hooks/useIgnoreDoublePress';
import { useLiveUpdates } from '../../api/queries';
import Confirmation from '../modals/Confirmation';
import Toast from '../Toast';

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

import { Outlet, ScrollRestoration } from 'react-router';
import useIgnoreDoublePress from '../../hooks/useIgnoreDoublePress';
import useLiveUpdates from '../../hooks/useLiveUpdates';
import Confirmation from '../modals/Confirmation';
import Toast from '../Toast';

export default function RootFrame() {
  useLiveUpdates();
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

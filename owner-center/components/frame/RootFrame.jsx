import { Outlet, ScrollRestoration } from 'react-router';
import useSocket from '../../config/useSocket';
import Confirmation from '../modals/Confirmation';
import Toast from '../Toast';

export default function RootFrame() {
  useSocket();

  return (
    <>
      <Outlet />
      <Confirmation />
      <Toast />
      <ScrollRestoration />
    </>
  );
}

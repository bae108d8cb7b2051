import { Box } from '@mantine/core';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useLiveUpdates } from '../../../shared/api/queries';
import ConnectionBanner from '../../../shared/components/frame/ConnectionBanner';
import { useStore } from '../../../shared/config/store';
import Navigation from './Navigation';
import classes from './OwnerFrame.module.css';
import TopBar from './TopBar';

export default function OwnerFrame() {
  const token = useStore((state) => state.token);
  const owner = useStore((state) => state.owner);
  const { pathname } = useLocation();
  useLiveUpdates('shop:changed');

  // An owner whose sign-in expired comes back to the page they were on.
  if (!token) return <Navigate to="/sign-in" state={owner && { returnTo: pathname }} replace />;

  return (
    <>
      <header className={`${classes.header} screen-only`}>
        <TopBar />
        <ConnectionBanner />
      </header>
      <div className={classes.columns}>
        <Box visibleFrom="sm" className={`${classes.side} screen-only`}>
          <Navigation />
        </Box>
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
    </>
  );
}

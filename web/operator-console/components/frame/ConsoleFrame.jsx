import { Box } from '@mantine/core';
import { Navigate, Outlet, useLocation } from 'react-router';
import ConnectionBanner from '../../../shared/components/frame/ConnectionBanner';
import { useStore } from '../../../shared/config/store';
import pages from '../../pages';
import classes from './ConsoleFrame.module.css';
import Navigation from './Navigation';
import TopBar from './TopBar';
import useIdleTimeout from './useIdleTimeout';

export default function ConsoleFrame() {
  const token = useStore((state) => state.token);
  const { pathname, search } = useLocation();
  useIdleTimeout();

  if (!token) return <Navigate to="/sign-in" state={{ returnTo: pathname + search }} replace />;

  return (
    <div className={classes.frame}>
      <header className={classes.header}>
        <TopBar />
        <ConnectionBanner />
      </header>
      <div className={classes.columns}>
        <Box visibleFrom="sm" className={classes.side}>
          <Navigation />
        </Box>
        <main className={classes.main}>
          <Outlet context={{ pages }} />
        </main>
      </div>
    </div>
  );
}

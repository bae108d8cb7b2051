import { Box, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useLiveUpdates } from '../../../shared/api/queries';
import ConnectionBanner from '../../../shared/components/frame/ConnectionBanner';
import Wordmark from '../../../shared/components/Wordmark';
import { useStore } from '../../../shared/config/store';
import useIsCounter from '../counters/useIsCounter';
import BottomTabs from './BottomTabs';
import Navigation from './Navigation';
import classes from './OwnerFrame.module.css';
import { MAIN_PAGES, OTHER_PAGES } from './pages';
import ShopSwitcher from './ShopSwitcher';

export default function OwnerFrame() {
  const { t } = useTranslation();
  const token = useStore((state) => state.token);
  const owner = useStore((state) => state.owner);
  const isCounter = useIsCounter();
  const { pathname } = useLocation();
  useLiveUpdates('shop:changed');

  if (isCounter) return <Navigate to="/counter" replace />;
  // An owner whose sign-in expired comes back to the page they were on.
  if (!token) return <Navigate to="/sign-in" state={owner && { returnTo: pathname }} replace />;

  return (
    <>
      <header className={`${classes.header} screen-only`}>
        <div className={classes.bar}>
          <Group gap={6} align="baseline" wrap="nowrap" className={classes.brand}>
            <Wordmark size={24} />
            <Text size="sm">{t('frame.name')}</Text>
          </Group>
          <ShopSwitcher />
        </div>
        <ConnectionBanner />
      </header>
      <div className={classes.columns}>
        <Box visibleFrom="sm" className={`${classes.side} screen-only`}>
          <Navigation label={t('frame.navigation')} pages={[...MAIN_PAGES, ...OTHER_PAGES]} />
        </Box>
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
      <BottomTabs />
    </>
  );
}

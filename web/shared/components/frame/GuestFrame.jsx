import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useStore } from '../../config/store';
import Wordmark from '../Wordmark';
import classes from './GuestFrame.module.css';
import LanguageSwitch from './LanguageSwitch';

export default function GuestFrame() {
  const token = useStore((state) => state.token);
  const { state } = useLocation();

  if (token) return <Navigate to={state?.returnTo ?? '/'} replace />;
  return <GuestLayout />;
}

// The frame's look alone, for a page that opens whether or not someone is signed in.
export function GuestLayout() {
  const { t } = useTranslation();

  return (
    <div className={classes.frame}>
      <header className={classes.header}>
        <Wordmark size="var(--wordmark-size)" withPin />
        <Text className={classes.product}>{t('frame.name')}</Text>
        <Text className={classes.tagline}>{t('auth.tagline')}</Text>
      </header>
      <main className={classes.main}>
        <Outlet />
        <LanguageSwitch w="fit-content" mih={44} mx="auto" mt="sm" bdrs="xl" />
      </main>
    </div>
  );
}

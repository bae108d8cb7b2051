import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useSession } from '../../config/session';
import Wordmark from '../Wordmark';
import classes from './GuestFrame.module.css';

export default function GuestFrame() {
  const { t } = useTranslation();
  const token = useSession((session) => session.token);
  const { state } = useLocation();

  if (token) return <Navigate to={state?.returnTo ?? '/'} replace />;

  return (
    <div className={classes.frame}>
      <header className={classes.header}>
        <Wordmark size="var(--wordmark-size)" withPin />
        <Text className={classes.product}>{t('frame.name')}</Text>
        <Text className={classes.tagline}>{t('auth.tagline')}</Text>
      </header>
      <main className={classes.main}>
        <Outlet />
      </main>
    </div>
  );
}

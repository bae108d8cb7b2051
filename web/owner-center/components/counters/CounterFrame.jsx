import { Box, Group, NavLink, Text } from '@mantine/core';
import { mdiLinkVariantOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet } from 'react-router';
import { useLiveUpdates } from '../../../shared/api/queries';
import ConnectionBanner from '../../../shared/components/frame/ConnectionBanner';
import LanguageSwitch from '../../../shared/components/frame/LanguageSwitch';
import PageQueryState from '../../../shared/components/frame/PageQueryState';
import Icon from '../../../shared/components/Icon';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import Wordmark from '../../../shared/components/Wordmark';
import { useStore } from '../../../shared/config/store';
import { useSignOut } from '../../api/accounts';
import { useShop } from '../../api/shops';
import classes from '../frame/OwnerFrame.module.css';

const FOOT_BUTTON = { w: 'fit-content', mih: 44, bdrs: 'xl' };

// What a counter device has in place of the owner's frame: one shop, and no way to other pages.
export default function CounterFrame() {
  const token = useStore((state) => state.token);
  const counter = useStore((state) => state.counter);

  if (!counter) return <Navigate to="/" replace />;
  if (!token) return <Navigate to="/disconnected" replace />;
  return <ConnectedFrame counter={counter} />;
}

function ConnectedFrame({ counter }) {
  const { t } = useTranslation();
  const shopQuery = useShop(counter.shopId);
  const signOut = useSignOut();
  useLiveUpdates('shop:changed');

  async function confirmDisconnection() {
    const isConfirmed = await askToConfirm({
      title: t('counter.disconnectTitle'),
      message: t('counter.disconnectWarning'),
      action: t('counter.disconnect'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <>
      <header className={classes.header}>
        <div className={classes.bar}>
          <Box py={6}>
            <Text fw={700} lh={1.25} lineClamp={2}>
              {shopQuery.data?.name}
            </Text>
            <Text size="xs" lineClamp={1}>
              {counter.name}
            </Text>
          </Box>
          <Box flex="none">
            <Wordmark size={24} />
          </Box>
        </div>
        <ConnectionBanner />
      </header>
      <div className={classes.columns}>
        <main className={classes.main}>
          <PageQueryState query={shopQuery}>
            {(shop) => <Outlet key={shop.id} context={shop} />}
          </PageQueryState>
          <Group justify="center" gap="xs" mt="lg">
            <LanguageSwitch {...FOOT_BUTTON} />
            <NavLink
              {...FOOT_BUTTON}
              component="button"
              label={t('counter.disconnect')}
              leftSection={<Icon path={mdiLinkVariantOff} />}
              onClick={confirmDisconnection}
            />
          </Group>
        </main>
      </div>
    </>
  );
}

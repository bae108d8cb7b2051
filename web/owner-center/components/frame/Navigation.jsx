import { Divider, NavLink, Text } from '@mantine/core';
import {
  mdiCalendarClockOutline,
  mdiChartBar,
  mdiGiftOutline,
  mdiLogout,
  mdiMessageStarOutline,
  mdiQrcode,
  mdiSilverwareForkKnife,
  mdiStorefrontOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterLink } from 'react-router';
import Icon from '../../../shared/components/Icon';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import { useStore } from '../../../shared/config/store';
import { useSignOut } from '../../api/accounts';
import classes from './Navigation.module.css';
import useChosenShop from './useChosenShop';

const SHOP_PAGES = [
  { path: '', title: 'today.title', icon: mdiGiftOutline },
  { path: '/menu', title: 'menu.title', icon: mdiSilverwareForkKnife },
  { path: '/quiet-hours', title: 'quietHours.title', icon: mdiCalendarClockOutline },
  { path: '/poster', title: 'poster.title', icon: mdiQrcode },
  { path: '/reviews', title: 'reviews.title', icon: mdiMessageStarOutline },
  { path: '/results', title: 'results.title', icon: mdiChartBar },
  { path: '/details', title: 'shop.detailsTitle', icon: mdiStorefrontOutline },
];

export default function Navigation({ onNavigate }) {
  const { t } = useTranslation();
  const shop = useChosenShop();
  const owner = useStore((state) => state.owner);
  const hasDrafts = useStore((state) => Object.keys(state.drafts).length > 0);
  const signOut = useSignOut();

  async function confirmSignOut() {
    const question = {
      title: t('frame.signOutTitle'),
      message: t('frame.signOutWarning'),
      action: t('frame.signOut'),
    };
    onNavigate?.();
    if (!hasDrafts || (await askToConfirm(question))) signOut.mutate();
  }

  return (
    <nav aria-label={t('frame.navigation')}>
      {shop && (
        <>
          {SHOP_PAGES.map(({ path, title, icon }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={`/shops/${shop.id}${path}`}
              end
              label={t(title)}
              leftSection={<Icon path={icon} />}
              className={classes.link}
              onClick={onNavigate}
            />
          ))}
          <Divider my="xs" />
        </>
      )}
      <Text size="xs" c="dimmed" px="sm" py={4}>
        {owner.email}
      </Text>
      <NavLink
        component="button"
        label={t('frame.signOut')}
        leftSection={<Icon path={mdiLogout} />}
        className={classes.link}
        onClick={confirmSignOut}
      />
    </nav>
  );
}

import { Divider, NavLink, Text } from '@mantine/core';
import { mdiAccountOutline, mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterLink } from 'react-router';
import LanguageSwitch from '../../../shared/components/frame/LanguageSwitch';
import Icon from '../../../shared/components/Icon';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import { useStore } from '../../../shared/config/store';
import { useSignOut } from '../../api/accounts';
import classes from './Navigation.module.css';
import useChosenShop from './useChosenShop';

export default function Navigation({ label, pages, onNavigate }) {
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
    <nav aria-label={label}>
      {shop && (
        <>
          {pages.map(({ path, title, icon }) => (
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
        component={RouterLink}
        to="/account"
        label={t('account.title')}
        leftSection={<Icon path={mdiAccountOutline} />}
        className={classes.link}
        onClick={onNavigate}
      />
      <LanguageSwitch className={classes.link} />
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

import { Divider, NavLink, VisuallyHidden } from '@mantine/core';
import { mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterLink } from 'react-router';
import LanguageSwitch from '../../../shared/components/frame/LanguageSwitch';
import Icon from '../../../shared/components/Icon';
import Tag from '../../../shared/components/Tag';
import { formatNumber } from '../../../shared/config/format';
import { useWaitingCount } from '../../api/lists';
import { useSignOut } from '../../api/signIn';
import pages from '../../pages';
import classes from './Navigation.module.css';

export default function Navigation({ onNavigate }) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <nav aria-label={t('frame.navigation')}>
      {pages.map(({ name, icon, waitingPath }) => (
        <NavLink
          key={name}
          component={RouterLink}
          to={`/${name}`}
          label={t(`${name}.title`)}
          leftSection={<Icon path={icon} />}
          rightSection={waitingPath && <WaitingCount path={waitingPath} />}
          classNames={classes}
          onClick={onNavigate}
        />
      ))}
      <Divider my="xs" />
      <LanguageSwitch classNames={classes} />
      <NavLink
        component="button"
        label={t('frame.signOut')}
        leftSection={<Icon path={mdiLogout} />}
        classNames={classes}
        onClick={() => signOut.mutate()}
      />
    </nav>
  );
}

function WaitingCount({ path }) {
  const { t } = useTranslation();
  const count = useWaitingCount(path);

  if (!count) return null;
  return (
    <Tag tone="bad">
      {formatNumber(count)} <VisuallyHidden>{t('frame.waiting')}</VisuallyHidden>
    </Tag>
  );
}

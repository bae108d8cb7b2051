import { Drawer, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiMenu } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../shared/components/IconButton';
import CloseOnBack from '../../../shared/components/modals/CloseOnBack';
import Wordmark from '../../../shared/components/Wordmark';
import Navigation from './Navigation';
import ShopSwitcher from './ShopSwitcher';
import classes from './TopBar.module.css';

export default function TopBar() {
  const { t } = useTranslation();
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <div className={classes.bar}>
      <IconButton
        icon={mdiMenu}
        label={t('frame.openNavigation')}
        hiddenFrom="sm"
        onClick={drawer.open}
      />
      <Group gap={6} align="baseline" wrap="nowrap" flex="none" mr="auto" pr={8}>
        <Wordmark size={24} />
        <Text size="sm" className={classes.product}>
          {t('frame.name')}
        </Text>
      </Group>
      <ShopSwitcher />

      <Drawer.Root opened={isDrawerOpen} onClose={drawer.close} size={280}>
        {isDrawerOpen && <CloseOnBack onClose={drawer.close} />}
        <Drawer.Overlay />
        <Drawer.Content radius={0}>
          <div className={classes.drawerTop}>
            <Drawer.Title fw={700}>{t('frame.fullName')}</Drawer.Title>
            <Drawer.CloseButton aria-label={t('common.close')} c="ink" variant="transparent" />
          </div>
          <Drawer.Body p="xs">
            <Navigation onNavigate={drawer.close} />
          </Drawer.Body>
        </Drawer.Content>
      </Drawer.Root>
    </div>
  );
}

import { Drawer, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiMapMarkerStar, mdiMenu } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import CloseOnBack from '../../../shared/components/modals/CloseOnBack';
import colours from '../../../shared/components/themes/colours';
import Wordmark from '../../../shared/components/Wordmark';
import { useStore } from '../../../shared/config/store';
import Navigation from './Navigation';
import SearchField from './SearchField';
import classes from './TopBar.module.css';

export default function TopBar() {
  const { t } = useTranslation();
  const email = useStore((state) => state.operator?.email);
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <>
      <div className={classes.bar}>
        <IconButton
          icon={mdiMenu}
          label={t('frame.openNavigation')}
          c="white"
          hiddenFrom="sm"
          onClick={drawer.open}
        />
        <Group gap={0} wrap="nowrap" visibleFrom="sm">
          <Icon path={mdiMapMarkerStar} colour={colours.gold} />
          <Wordmark size={24} colour="white" />
          <Text size="sm" ml={6} mt={4} flex="none">
            {t('frame.name')}
          </Text>
        </Group>
        <SearchField />
        <Text size="sm" ta="right" truncate visibleFrom="sm">
          {email}
        </Text>
      </div>

      <Drawer.Root opened={isDrawerOpen} onClose={drawer.close} size={280}>
        {isDrawerOpen && <CloseOnBack onClose={drawer.close} />}
        <Drawer.Overlay />
        <Drawer.Content radius={0}>
          <div className={classes.drawerTop}>
            <div>
              <Drawer.Title fw={700}>{t('frame.fullName')}</Drawer.Title>
              <Text size="xs" mt={2}>
                {email}
              </Text>
            </div>
            <Drawer.CloseButton aria-label={t('common.close')} c="white" variant="transparent" />
          </div>
          <Drawer.Body p="xs">
            <Navigation onNavigate={drawer.close} />
          </Drawer.Body>
        </Drawer.Content>
      </Drawer.Root>
    </>
  );
}

import { Box, Drawer, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiDotsHorizontal } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import Icon from '../../../shared/components/Icon';
import CloseOnBack from '../../../shared/components/modals/CloseOnBack';
import classes from './BottomTabs.module.css';
import Navigation from './Navigation';
import { MAIN_PAGES, OTHER_PAGES } from './pages';
import useChosenShop from './useChosenShop';

export default function BottomTabs() {
  const { t } = useTranslation();
  const shop = useChosenShop();
  const [isMoreOpen, more] = useDisclosure();

  return (
    <>
      <Box
        component="nav"
        aria-label={t('frame.navigation')}
        hiddenFrom="sm"
        className={`${classes.tabs} screen-only`}
      >
        {shop &&
          MAIN_PAGES.map(({ path, title, icon }) => (
            <UnstyledButton
              key={path}
              component={NavLink}
              to={`/shops/${shop.id}${path}`}
              end
              className={classes.tab}
            >
              <Icon path={icon} size={24} />
              {t(title)}
            </UnstyledButton>
          ))}
        <UnstyledButton className={classes.tab} aria-haspopup="dialog" onClick={more.open}>
          <Icon path={mdiDotsHorizontal} size={24} />
          {t('frame.more')}
        </UnstyledButton>
      </Box>

      <Drawer.Root
        opened={isMoreOpen}
        onClose={more.close}
        position="bottom"
        classNames={{ content: classes.sheet }}
      >
        {isMoreOpen && <CloseOnBack onClose={more.close} />}
        <Drawer.Overlay />
        <Drawer.Content>
          <div className={classes.sheetTop}>
            <Drawer.Title fw={700}>{t('frame.fullName')}</Drawer.Title>
            <Drawer.CloseButton aria-label={t('common.close')} />
          </div>
          <Drawer.Body p="xs" pt={0}>
            <Navigation label={t('frame.more')} pages={OTHER_PAGES} onNavigate={more.close} />
          </Drawer.Body>
        </Drawer.Content>
      </Drawer.Root>
    </>
  );
}

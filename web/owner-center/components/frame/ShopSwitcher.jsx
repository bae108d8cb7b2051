import { MAX_SHOPS_PER_OWNER } from '@hanip/rules';
import { Menu, Text, UnstyledButton } from '@mantine/core';
import { mdiCheck, mdiChevronDown, mdiMapMarkerStar, mdiPlus, mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import { dropSavedDrafts } from '../../../shared/config/store';
import { useShops } from '../../api/shops';
import classes from './ShopSwitcher.module.css';
import useChosenShop from './useChosenShop';

export default function ShopSwitcher() {
  const { t } = useTranslation();
  const { data: shops } = useShops();
  const chosen = useChosenShop();
  if (!chosen) return null;

  return (
    <Menu
      position="bottom-end"
      width={288}
      radius="md"
      shadow="lg"
      withinPortal={false}
      withInitialFocusPlaceholder={false}
      menuItemTabIndex={0}
    >
      <Menu.Target>
        <UnstyledButton
          className={classes.button}
          aria-label={t('frame.switchShop', { name: chosen.name })}
        >
          <Icon path={mdiMapMarkerStar} size={24} />
          <span className={classes.shop}>
            <Text span fw={700} lh={1.25} lineClamp={2}>
              {chosen.name}
            </Text>
            <Text span size="xs" lineClamp={1}>
              {chosen.addressText}
            </Text>
          </span>
          <Icon path={mdiChevronDown} size={20} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown mah="75dvh" style={{ overflowY: 'auto' }}>
        {shops.map((shop) => (
          <Menu.Item
            key={shop.id}
            component={Link}
            to={`/shops/${shop.id}`}
            mih={44}
            aria-current={shop === chosen}
            leftSection={<Icon path={shop === chosen ? mdiCheck : mdiStorefrontOutline} />}
          >
            {shop.name}
            <Text size="xs" c="dimmed" lineClamp={1}>
              {shop.addressText}
            </Text>
          </Menu.Item>
        ))}
        {shops.length < MAX_SHOPS_PER_OWNER && (
          <Menu.Item
            component={Link}
            to="/register"
            mih={44}
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => dropSavedDrafts(shops)}
          >
            {t('frame.registerAnother')}
          </Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}

import { AspectRatio, Card, Center, Group, Image, Text } from '@mantine/core';
import { mdiSilverwareForkKnife } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import EditAndRemove from '../../../shared/components/EditAndRemove';
import Icon from '../../../shared/components/Icon';
import colours from '../../../shared/components/themes/colours';
import { formatWon } from '../../../shared/config/format';
import { useRemoveMenuItem } from '../../api/menu';

export default function MenuItemCard({ item, isLocked, onEdit }) {
  const { t } = useTranslation();
  const removeItem = useRemoveMenuItem(item);

  return (
    <Card component="article" aria-label={item.name} padding={0}>
      <AspectRatio ratio={3 / 2} bg={colours.cream}>
        {item.photoUrl ? (
          <Image src={item.photoUrl} alt="" loading="lazy" />
        ) : (
          <Center>
            <Icon path={mdiSilverwareForkKnife} size={40} colour={colours.gold} />
          </Center>
        )}
      </AspectRatio>
      <Text size="sm" px="sm" pt="xs">
        {item.name}
      </Text>
      <Text fw={700} px="sm">
        {formatWon(item.priceKrw)}
      </Text>
      {item.hasAlcohol && (
        <Text size="xs" c="dimmed" px="sm">
          {t('menu.hasAlcohol')}
        </Text>
      )}
      <Group justify="flex-end" mt="auto" p={2} mih={10}>
        {!isLocked && (
          <EditAndRemove
            name={item.name}
            question={{
              title: t('menu.removeTitle'),
              message: t('menu.removeWarning', { name: item.name }),
            }}
            isRemoving={removeItem.isPending}
            onEdit={onEdit}
            onRemove={() => removeItem.sendOrToast()}
          />
        )}
      </Group>
    </Card>
  );
}

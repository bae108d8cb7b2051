import { Button, Group, Paper, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAlertCircleOutline, mdiSilverwareForkKnife } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import AddButton from '../../shared/components/AddButton';
import EmptyState from '../../shared/components/EmptyState';
import Dialog from '../../shared/components/modals/Dialog';
import useEditor from '../../shared/components/modals/useEditor';
import Notice from '../../shared/components/Notice';
import Page from '../../shared/components/Page';
import { dropSavedDrafts } from '../../shared/config/store';
import useCurrentShop from '../components/frame/useCurrentShop';
import MenuItemCard from '../components/menu/MenuItemCard';
import MenuItemForm from '../components/menu/MenuItemForm';
import MenuOrderForm from '../components/menu/MenuOrderForm';
import CannotOfferNotice, { isSuspended } from '../components/shop/CannotOfferNotice';
import ChecklistLink from '../components/today/ChecklistLink';

export default function MenuView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const editor = useEditor();
  const [isReordering, reordering] = useDisclosure();
  const editedItem = shop.menu.find(({ id }) => id === editor.subject?.id);
  const isLocked = isSuspended(shop);

  function addItem() {
    dropSavedDrafts(shop.menu);
    editor.add();
  }

  const actions = (
    <Group gap={6}>
      {shop.menu.length > 1 && (
        <Button variant="default" size="sm" onClick={reordering.open}>
          {t('menu.reorder')}
        </Button>
      )}
      <AddButton onClick={addItem}>{t('menu.add')}</AddButton>
    </Group>
  );

  return (
    <Page title={t('menu.title')} intro={t('menu.intro')} action={!isLocked && actions}>
      <ChecklistLink shop={shop} />
      {isLocked && <CannotOfferNotice shop={shop} />}
      {shop.menu.length === 0 && (
        <Paper>
          <EmptyState
            icon={mdiSilverwareForkKnife}
            title={t('menu.emptyTitle')}
            message={t('menu.empty')}
          />
        </Paper>
      )}
      <SimpleGrid minColWidth="max(8.5rem, 21%)" spacing="sm">
        {shop.menu.map((item) => (
          <MenuItemCard
            key={item.id}
            item={item}
            isLocked={isLocked}
            onEdit={() => editor.edit(item)}
          />
        ))}
      </SimpleGrid>
      <Dialog
        opened={editor.isOpen}
        title={t(editor.subject ? 'menu.edit' : 'menu.add')}
        onClose={editor.close}
      >
        {editor.subject && !editedItem ? (
          <Notice tone="problem" icon={mdiAlertCircleOutline}>
            {t('menu.removedElsewhere')}
          </Notice>
        ) : (
          <MenuItemForm shop={shop} item={editedItem} onSaved={editor.close} />
        )}
      </Dialog>
      <Dialog opened={isReordering} title={t('menu.orderTitle')} onClose={reordering.close}>
        <MenuOrderForm shop={shop} onSaved={reordering.close} />
      </Dialog>
    </Page>
  );
}

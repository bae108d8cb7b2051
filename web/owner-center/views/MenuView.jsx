import { Paper, SimpleGrid } from '@mantine/core';
import { mdiSilverwareForkKnife } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import AddButton from '../../shared/components/AddButton';
import EmptyState from '../../shared/components/EmptyState';
import Dialog from '../../shared/components/modals/Dialog';
import useEditor from '../../shared/components/modals/useEditor';
import Page from '../../shared/components/Page';
import { dropSavedDrafts } from '../../shared/config/store';
import useCurrentShop from '../components/frame/useCurrentShop';
import MenuItemCard from '../components/menu/MenuItemCard';
import MenuItemForm from '../components/menu/MenuItemForm';
import ChecklistLink from '../components/today/ChecklistLink';

export default function MenuView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const editor = useEditor();

  function addItem() {
    dropSavedDrafts(shop.menu);
    editor.add();
  }

  return (
    <Page
      title={t('menu.title')}
      intro={t('menu.intro')}
      action={<AddButton onClick={addItem}>{t('menu.add')}</AddButton>}
    >
      <ChecklistLink shop={shop} />
      {shop.menu.length === 0 && (
        <Paper>
          <EmptyState
            icon={mdiSilverwareForkKnife}
            title={t('menu.emptyTitle')}
            message={t('menu.empty')}
          />
        </Paper>
      )}
      <SimpleGrid cols={{ base: 2, xs: 3, md: 4 }} spacing="sm">
        {shop.menu.map((item) => (
          <MenuItemCard key={item.id} item={item} onEdit={() => editor.edit(item)} />
        ))}
      </SimpleGrid>
      <Dialog
        opened={editor.isOpen}
        title={t(editor.subject ? 'menu.edit' : 'menu.add')}
        onClose={editor.close}
      >
        <MenuItemForm shop={shop} item={editor.subject} onSaved={editor.close} />
      </Dialog>
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import AddButton from '../../shared/components/AddButton';
import Dialog from '../../shared/components/modals/Dialog';
import useEditor from '../../shared/components/modals/useEditor';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useSlots } from '../api/schedule';
import useCurrentShop from '../components/frame/useCurrentShop';
import SlotGroupForm from '../components/quiet-hours/SlotGroupForm';
import SlotGroupList from '../components/quiet-hours/SlotGroupList';
import CannotOfferNotice from '../components/shop/CannotOfferNotice';

export default function QuietHoursView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const slotsQuery = useSlots(shop.id);
  const editor = useEditor();
  const hasMenu = shop.menu.length > 0;

  return (
    <Page
      title={t('quietHours.title')}
      intro={t('quietHours.intro')}
      action={hasMenu && <AddButton onClick={editor.add}>{t('quietHours.add')}</AddButton>}
    >
      <CannotOfferNotice shop={shop} />
      <QueryState query={slotsQuery} skeletonHeights={[140, 140]}>
        {(slots) => <SlotGroupList shop={shop} slots={slots} onEdit={editor.edit} />}
      </QueryState>
      <Dialog
        opened={editor.isOpen}
        title={t(editor.subject ? 'quietHours.edit' : 'quietHours.add')}
        onClose={editor.close}
      >
        <SlotGroupForm shop={shop} group={editor.subject} onSaved={editor.close} />
      </Dialog>
    </Page>
  );
}

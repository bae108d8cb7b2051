import { useTranslation } from 'react-i18next';
import { useSlots } from '../api/schedule';
import AddButton from '../components/AddButton';
import Dialog from '../components/modals/Dialog';
import Page from '../components/Page';
import QueryState from '../components/QueryState';
import RoutineForm from '../components/quiet-hours/RoutineForm';
import RoutineList from '../components/quiet-hours/RoutineList';
import ObstacleNotice from '../components/shop/ObstacleNotice';
import useCurrentShop from '../hooks/useCurrentShop';
import useEditor from '../hooks/useEditor';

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
      <ObstacleNotice shop={shop} />
      <QueryState query={slotsQuery} skeletonHeights={[140, 140]}>
        {(slots) => <RoutineList shop={shop} slots={slots} onEdit={editor.edit} />}
      </QueryState>
      <Dialog
        opened={editor.isOpen}
        title={t(editor.subject ? 'quietHours.edit' : 'quietHours.add')}
        onClose={editor.close}
      >
        <RoutineForm shop={shop} routine={editor.subject} onSaved={editor.close} />
      </Dialog>
    </Page>
  );
}

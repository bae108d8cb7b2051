import { serverNow } from '@hanip/client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddButton from '../../shared/components/AddButton';
import Dialog from '../../shared/components/modals/Dialog';
import useEditor from '../../shared/components/modals/useEditor';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useSlots } from '../api/schedule';
import useCurrentShop from '../components/frame/useCurrentShop';
import MenuNeeded from '../components/menu/MenuNeeded';
import offerableItems from '../components/menu/offerableItems';
import DaysOff from '../components/quiet-hours/DaysOff';
import NextRun from '../components/quiet-hours/NextRun';
import SlotGroupForm from '../components/quiet-hours/SlotGroupForm';
import SlotGroupList from '../components/quiet-hours/SlotGroupList';
import { isUnderWay } from '../components/quiet-hours/slotGroups';
import UnderWayNotice from '../components/quiet-hours/UnderWayNotice';
import CannotOfferNotice from '../components/shop/CannotOfferNotice';

export default function QuietHoursView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const slotsQuery = useSlots(shop.id);
  const editor = useEditor();
  const [hasEditedRunUnderWay, setHasEditedRunUnderWay] = useState(false);
  const hasMenu = offerableItems(shop).length > 0;

  function finishEditing() {
    const group = editor.subject;
    if (group && isUnderWay(group, shop, serverNow())) setHasEditedRunUnderWay(true);
    editor.close();
  }

  return (
    <Page
      title={t('quietHours.title')}
      intro={t('quietHours.intro')}
      action={hasMenu && <AddButton onClick={editor.add}>{t('quietHours.add')}</AddButton>}
    >
      <CannotOfferNotice shop={shop} />
      {hasEditedRunUnderWay && shop.session && <UnderWayNotice shop={shop} />}
      {shop.next && <NextRun run={shop.next} fw={700} />}
      <QueryState query={slotsQuery} skeletonHeights={[140, 140]}>
        {(slots) => (
          <>
            <SlotGroupList shop={shop} slots={slots} onEdit={editor.edit} />
            <DaysOff shop={shop} />
          </>
        )}
      </QueryState>
      <Dialog
        opened={editor.isOpen}
        title={t(editor.subject ? 'quietHours.edit' : 'quietHours.add')}
        onClose={editor.close}
      >
        {hasMenu ? (
          <SlotGroupForm shop={shop} group={editor.subject} onSaved={finishEditing} />
        ) : (
          <MenuNeeded shop={shop} />
        )}
      </Dialog>
    </Page>
  );
}

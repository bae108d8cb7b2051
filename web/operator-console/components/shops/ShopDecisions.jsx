import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import useEditor from '../../../shared/components/modals/useEditor';
import { useDecideOnShop } from '../../api/shops';
import ReasonDialog from '../ReasonDialog';

// The decisions that ask for a reason, the likeliest last.
function decisionsOn({ status, waitingAs }) {
  if (status === 'closed') return [];
  if (status === 'suspended') return ['close', 'lift'];
  return waitingAs ? ['close', 'suspend', 'sendBack'] : ['close', 'suspend'];
}

export default function ShopDecisions({ shop }) {
  const { t } = useTranslation();
  const approve = useDecideOnShop(shop, 'approve');
  // The dialog keeps the shop as it was when the operator chose, even if it is fetched again.
  const dialog = useEditor();
  const { decision = 'close', seen = shop } = dialog.subject ?? {};
  const decide = useDecideOnShop(seen, decision);
  const offered = decisionsOn(shop);

  return (
    <>
      {offered.map((name) => (
        <Button
          key={name}
          size="sm"
          {...(name === offered.at(-1) ? { variant: 'default' } : { variant: 'subtle', px: 'xs' })}
          onClick={() => dialog.edit({ decision: name, seen: shop })}
        >
          {t(`shops.${name}.button`)}
        </Button>
      ))}
      {(shop.waitingAs || shop.status === 'sentBack') && (
        <Button
          size="sm"
          miw={140}
          loading={approve.isPending}
          onClick={() => approve.sendOrToast()}
        >
          {t('shops.approve.button')}
        </Button>
      )}
      <ReasonDialog
        opened={dialog.isOpen}
        title={t(`shops.${decision}.title`, { name: seen.name })}
        message={t(`shops.${decision}.message`)}
        hint={t(decision === 'lift' ? 'reason.hint' : 'shops.reasonHint')}
        action={t(`shops.${decision}.action`)}
        isOptional={decision === 'lift'}
        draftKey={`${decision}-shop:${shop.id}`}
        send={decide.send}
        onClose={dialog.close}
      />
    </>
  );
}

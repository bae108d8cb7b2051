import { BAN_KEPT_YEARS } from '@hanip/rules';
import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import useEditor from '../../../shared/components/modals/useEditor';
import { useDecideOnAccount, useExportAccount } from '../../api/accounts';
import ReasonDialog from '../ReasonDialog';

export default function AccountActions({ account: { id, role, displayName, deleted, ban } }) {
  const { t } = useTranslation();
  const banOrLift = ban ? 'lift' : 'ban';
  const offered = deleted ? ['lift'] : ['delete', banOrLift];
  // The dialog keeps the decision that it was opened for, even if a colleague makes it meanwhile.
  const dialog = useEditor();
  const decision = dialog.subject ?? banOrLift;
  const decide = useDecideOnAccount(id, decision);

  return (
    <>
      {!deleted && <ExportButton id={id} />}
      {offered.map((choice) => (
        <Button key={choice} size="sm" variant="default" onClick={() => dialog.edit(choice)}>
          {t(`accounts.${choice}.button`)}
        </Button>
      ))}
      <ReasonDialog
        opened={dialog.isOpen}
        title={t(`accounts.${decision}.title`, { name: displayName ?? t('accounts.deleted') })}
        message={t(`accounts.${decision}.${role}`, { years: BAN_KEPT_YEARS })}
        hint={t('accounts.reasonHint')}
        action={t(`accounts.${decision}.action`)}
        draftKey={`${decision}-account:${id}`}
        send={decide.send}
        onClose={dialog.close}
      />
    </>
  );
}

function ExportButton({ id }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useExportAccount(id, save);

  function save(data) {
    const file = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = `hanip-${id}.json`;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return (
    <Button size="sm" variant="default" loading={isPending} onClick={() => mutate()}>
      {t('accounts.export')}
    </Button>
  );
}

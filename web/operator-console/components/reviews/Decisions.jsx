import { REVIEW_HIDDEN_DAYS } from '@hanip/rules';
import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import useEditor from '../../../shared/components/modals/useEditor';
import { useDecideOnReview } from '../../api/reviews';
import ReasonDialog from '../ReasonDialog';

const NEED_NO_REASON = ['keep', 'unhide'];

function decisionsOn({ reply, hiddenUntil, reports }) {
  const isWaiting = reports.some((report) => !report.settled);
  return [
    'remove',
    reply && 'remove-reply',
    hiddenUntil ? 'unhide' : 'hide',
    isWaiting && 'keep',
  ].filter(Boolean);
}

export default function Decisions({ review }) {
  const { t } = useTranslation();
  // The dialog keeps the version that it was opened on, so the server refuses its decision if the
  // review changes behind it.
  const dialog = useEditor();
  const { decision = 'keep', version } = dialog.subject ?? {};
  const decide = useDecideOnReview(review.id, { decision, version });
  const word = (key) => t(`reviews.${key}`, { days: REVIEW_HIDDEN_DAYS });

  return (
    <>
      {decisionsOn(review).map((offered) => (
        <Button
          key={offered}
          size="sm"
          variant={offered === 'keep' ? 'filled' : 'default'}
          onClick={() => dialog.edit({ decision: offered, version: review.version })}
        >
          {word(`${offered}.button`)}
        </Button>
      ))}
      <ReasonDialog
        opened={dialog.isOpen}
        title={word(`${decision}.title`)}
        message={word(`${decision}.message`)}
        action={word(`${decision}.action`)}
        isOptional={NEED_NO_REASON.includes(decision)}
        draftKey={`${decision}-review:${review.id}`}
        send={decide.send}
        onClose={dialog.close}
      />
    </>
  );
}

import { Button } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import { isSettingUp } from './Checklist';

// The way back from the pages that the checklist leads to.
export default function ChecklistLink({ shop }) {
  const { t } = useTranslation();
  if (!isSettingUp(shop)) return null;

  return (
    <Button
      component={Link}
      to={`/shops/${shop.id}`}
      variant="subtle"
      size="sm"
      px={4}
      my={-8}
      mr="auto"
      className="screen-only"
      leftSection={<Icon path={mdiArrowLeft} size={18} />}
    >
      {t('checklist.back')}
    </Button>
  );
}

import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export default function MoreButton(props) {
  const { t } = useTranslation();

  return (
    <Button variant="subtle" size="sm" fullWidth {...props}>
      {t('common.showMore')}
    </Button>
  );
}

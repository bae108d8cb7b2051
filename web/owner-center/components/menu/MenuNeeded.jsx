import { Button, Paper } from '@mantine/core';
import { mdiSilverwareForkKnife } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import EmptyState from '../../../shared/components/EmptyState';
import useIsCounter from '../counters/useIsCounter';

// Stands in for a form that needs an item to give away.
export default function MenuNeeded({ shop }) {
  const { t } = useTranslation();
  const isCounter = useIsCounter();

  return (
    <Paper>
      <EmptyState
        icon={mdiSilverwareForkKnife}
        title={t('menu.neededTitle')}
        message={t(isCounter ? 'counter.menuNeeded' : 'menu.needed')}
        action={
          !isCounter && (
            <Button component={Link} to={`/shops/${shop.id}/menu`}>
              {t('menu.open')}
            </Button>
          )
        }
      />
    </Paper>
  );
}

import { useIsOnline } from '@hanip/client';
import { Button, Group, Text } from '@mantine/core';
import { mdiSyncAlert, mdiWifiOff } from '@mdi/js';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon';
import colours from '../themes/colours';

// Hearing that something was deleted is an answer, which trying again won't change.
const SHOWN_BUT_FAILED = {
  type: 'active',
  predicate: ({ state }) =>
    state.status === 'error' && state.error.code !== 'NOT_FOUND' && state.data !== undefined,
};

// Whether anything on the screen is old data whose refetch failed.
function useHasFailedRefresh() {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => cache.findAll(SHOWN_BUT_FAILED).length > 0);
}

export default function ConnectionBanner() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasFailedRefresh = useHasFailedRefresh();

  return (
    <div role="status">
      {!isOnline && <Banner icon={mdiWifiOff} message={t('states.offline')} />}
      {isOnline && hasFailedRefresh && (
        <Banner icon={mdiSyncAlert} message={t('states.stale')}>
          <Button
            variant="subtle"
            color={colours.gold}
            size="sm"
            px="xs"
            flex="none"
            onClick={() => queryClient.invalidateQueries()}
          >
            {t('common.retry')}
          </Button>
        </Banner>
      )}
    </div>
  );
}

function Banner({ icon, message, children }) {
  return (
    <Group justify="center" gap="xs" wrap="nowrap" mih={44} px="md" bg="ink" c="white">
      <Icon path={icon} size={18} />
      <Text size="sm" py={6}>
        {message}
      </Text>
      {children}
    </Group>
  );
}

import { MINUTE_MS } from '@hanip/rules';
import { useRead } from '../../shared/api/queries';

export function useOverview() {
  return useRead('/operator/overview', { refetchInterval: MINUTE_MS });
}

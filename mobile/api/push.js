import { AppError } from '@hanip/client';
import { MINUTE_MS } from '@hanip/rules';
import { useQuery } from '@tanstack/react-query';
import useDevice from '../hooks/useDevice';
import useServices from '../hooks/useServices';
import { keys } from './keys';

// Registers this phone for alerts. Its data is 'registered', or 'refused' if the user said no.
export function usePushRegistration(options) {
  const { api } = useServices();
  const { push, platform } = useDevice();

  return useQuery({
    queryKey: keys.pushRegistration,
    async queryFn() {
      const token = await push.register().catch((cause) => {
        throw new AppError('PUSH_UNAVAILABLE', { cause });
      });
      if (!token) return 'refused';
      await api.put('/push-token', { token, platform });
      return 'registered';
    },
    // A refusal is not tried again unasked, because Android would show its prompt again.
    staleTime: (query) => (query.state.data === 'refused' ? Infinity : MINUTE_MS),
    ...options,
  });
}

import { useList } from './lists';

export function useActivity(filters) {
  return useList('/operator/activity', filters);
}

import { useMutation } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { showErrorToast } from '../../shared/components/toasts';
import { useList } from './lists';

const pathOf = (id) => `/operator/accounts/${encodeURIComponent(id)}`;

export function useAccounts(filters) {
  return useList('/operator/accounts', filters);
}

export function useAccount(id) {
  return useRead(pathOf(id));
}

// A kind is 'visits', 'reviews' or 'shops'.
export function useAccountRecords(id, kind) {
  return useList(`${pathOf(id)}/${kind}`);
}

// A decision is 'ban', 'lift' or 'delete'.
export function useDecideOnAccount(id, decision) {
  return useWrite(`accounts.${decision}.done`, (form) =>
    api.post(`${pathOf(id)}/${decision}`, form),
  );
}

export function useExportAccount(id, save) {
  return useMutation({
    mutationFn: () => api.get(`${pathOf(id)}/export`),
    onSuccess: save,
    onError: (error) => showErrorToast(error),
  });
}

import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';

export function useCompany() {
  return useRead('/operator/company');
}

export function useEditCompany() {
  return useWrite('company.saved', async (changes) => {
    if (Object.keys(changes).length > 0) await api.patch('/operator/company', changes);
  });
}

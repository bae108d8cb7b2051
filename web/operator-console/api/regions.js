import { AppError } from '@hanip/client';
import { MAX_REGION_FILE_MEGABYTES, MINUTE_MS } from '@hanip/rules';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { useList } from './lists';

const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

export function useRegions(filters) {
  return useList('/operator/regions', filters);
}

export function useRegion(id) {
  return useRead(`/operator/regions/${encodeURIComponent(id)}`);
}

// A decision is 'open' or 'close'.
export function useDecideOnRegion(id, decision) {
  return useWrite(`regions.${decision}.done`, (form) =>
    api.post(`/operator/regions/${id}/${decision}`, form),
  );
}

async function sendFile(step, { file, nameProperties = [], reason }) {
  if (file.size > MAX_REGION_FILE_MEGABYTES * 1_000_000) throw new AppError('TOO_LARGE');
  const form = { nameProperties, reason, file };
  return api.postForm(`/operator/regions/${step}`, form, { timeout: FILE_TIMEOUT_MS });
}

export function useReadProperties() {
  return useMutation({ mutationFn: (file) => sendFile('properties', { file }) });
}

export function usePreviewImport() {
  return useMutation({ mutationFn: (form) => sendFile('preview', form) });
}

export function useImportRegions(previewed) {
  return useWrite('regions.import.done', (form) => sendFile('import', { ...previewed, ...form }));
}

import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { useQueue } from './lists';

export function useProblems(filters) {
  return useQueue('/operator/problems', filters);
}

export function useProblem(id) {
  return useRead(`/operator/problems/${encodeURIComponent(id)}`);
}

export function useAnswerProblem(id) {
  return useWrite('problems.answerSent', (form) =>
    api.post(`/operator/problems/${id}/answer`, form),
  );
}

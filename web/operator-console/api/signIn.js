import { serverNow } from '@hanip/client';
import { MINUTE_MS, OPERATOR_IDLE_MINUTES, timeAfter } from '@hanip/rules';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import { useStore } from '../../shared/config/store';

function nextIdleDeadline() {
  return timeAfter(serverNow(), OPERATOR_IDLE_MINUTES * MINUTE_MS).toISOString();
}

// An operator who was timed out gets their drafts back. Anyone else starts with none.
function storeSignIn({ token, user }) {
  useStore.setState((last) => ({
    token,
    operator: { id: user.id, email: user.email },
    idleDeadline: nextIdleDeadline(),
    drafts: last.operator?.id === user.id ? last.drafts : {},
  }));
}

export function useSendPasswordCode() {
  return useMutation({ mutationFn: (form) => api.post('/operator/auth/password/start', form) });
}

export function useSetPassword() {
  return useMutation({ mutationFn: (form) => api.post('/operator/auth/password/verify', form) });
}

// `login` is the email and password, once the server has accepted them.
export function useSendSignInCode(login) {
  return useMutation({
    mutationFn: (form) => api.post('/operator/auth/login/start', { ...login, ...form }),
  });
}

export function useSignIn(login) {
  return useMutation({
    mutationFn: (form) => api.post('/operator/auth/login/verify', { ...login, ...form }),
    onSuccess: storeSignIn,
  });
}

export function useRenewSignIn() {
  return useMutation({
    mutationFn: () => api.post('/operator/sign-in/renew'),
    onSuccess: () => useStore.setState({ idleDeadline: nextIdleDeadline() }),
  });
}

// The browser forgets the operator first, so that signing out works even if the server never hears.
export function useSignOut() {
  return useMutation({
    mutationFn() {
      const headers = { Authorization: `Bearer ${useStore.getState().token}` };
      useStore.setState({ token: null, operator: null, drafts: {} });
      return api.delete('/operator/sign-in', { headers });
    },
  });
}

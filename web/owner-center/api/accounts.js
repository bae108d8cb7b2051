import { createApiClient } from '@hanip/client';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import i18n from '../../shared/config/i18n';
import { useStore } from '../../shared/config/store';

export const SIGNED_OUT = {
  token: null,
  owner: null,
  counter: null,
  lastShopId: null,
  printedPosters: {},
  drafts: {},
  answeredRequestIds: [],
  answeredReviews: [],
};

// An owner whose sign-in had expired gets their drafts back. Anyone else starts with nothing.
function storeSignIn({ token, user }) {
  useStore.setState((last) => ({
    ...(last.owner?.id === user.id ? last : SIGNED_OUT),
    token,
    owner: { id: user.id, email: user.email },
  }));
}

function postAsOwner(path, form) {
  return api.post(path, { ...form, role: 'owner' });
}

export function useSignIn() {
  return useMutation({
    mutationFn: (form) => postAsOwner('/auth/login', form),
    onSuccess: storeSignIn,
  });
}

// A code's purpose is 'signup' or 'reset'.
export function useSendCode(purpose) {
  return useMutation({ mutationFn: (form) => postAsOwner(`/auth/${purpose}/start`, form) });
}

export function useVerifyCode(purpose) {
  return useMutation({
    mutationFn: (form) => postAsOwner(`/auth/${purpose}/verify`, form),
    onSuccess: storeSignIn,
  });
}

// Unlike `api`, it signs nobody out of this browser when a call is refused.
function apiWithToken(token) {
  return createApiClient({ i18n, getToken: () => token, onTokenRefused() {} });
}

// Makes this browser a counter device. Whoever was signed in is signed out, once the code has worked.
export function usePairCounter() {
  const endSignIn = useMutation({
    mutationFn: (token) => apiWithToken(token).post('/auth/logout'),
  });

  return useMutation({
    mutationFn: (pairingCode) => apiWithToken(null).post('/auth/counter', { pairingCode }),
    onSuccess({ token, counter }) {
      const lastToken = useStore.getState().token;
      useStore.setState({ ...SIGNED_OUT, token, counter });
      if (lastToken) endSignIn.mutate(lastToken);
    },
  });
}

// The browser forgets the owner first, so that signing out works even if the server never hears.
export function useSignOut() {
  return useMutation({
    mutationFn() {
      const headers = { Authorization: `Bearer ${useStore.getState().token}` };
      useStore.setState(SIGNED_OUT);
      return api.post('/auth/logout', {}, { headers });
    },
  });
}

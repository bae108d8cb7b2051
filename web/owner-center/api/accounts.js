import { useMutation } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import { useStore } from '../../shared/config/store';

const SIGNED_OUT = {
  token: null,
  owner: null,
  lastShopId: null,
  printedPosters: {},
  drafts: {},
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

import { useMutation } from '@tanstack/react-query';
import { endSession, startSession, useSession } from '../config/session';
import { api } from './client';

function postAsOwner(path, form) {
  return api.post(path, { ...form, role: 'owner' });
}

export function useSignIn() {
  return useMutation({
    mutationFn: (form) => postAsOwner('/auth/login', form),
    onSuccess: startSession,
  });
}

// A code's purpose is 'signup' or 'reset'.
export function useSendCode(purpose) {
  return useMutation({ mutationFn: (form) => postAsOwner(`/auth/${purpose}/start`, form) });
}

export function useVerifyCode(purpose) {
  return useMutation({
    mutationFn: (form) => postAsOwner(`/auth/${purpose}/verify`, form),
    onSuccess: startSession,
  });
}

// The browser forgets the owner first, so that signing out works even if the server never hears.
export function useSignOut() {
  return useMutation({
    mutationFn() {
      const headers = { Authorization: `Bearer ${useSession.getState().token}` };
      endSession();
      return api.post('/auth/logout', {}, { headers });
    },
  });
}

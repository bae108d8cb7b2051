// All that this browser keeps: who is signed in, and what they were in the middle of.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const NOBODY = { token: null, owner: null, lastShopId: null, printedPosters: {}, drafts: {} };

export const useSession = create(persist(() => NOBODY, { name: 'hanip.owner', version: 1 }));

// Signing in or out in one tab does so in the others.
window.addEventListener('storage', () => useSession.persist.rehydrate());

export function startSession({ token, user }) {
  useSession.setState((last) => ({
    ...(last.owner?.id === user.id ? last : NOBODY),
    token,
    owner: { id: user.id, email: user.email },
  }));
}

// Keeps the drafts, for when the same owner signs in again.
export function expireSession() {
  useSession.setState({ token: null });
}

export function endSession() {
  useSession.setState(NOBODY);
}

export function rememberShop(shopId) {
  useSession.setState({ lastShopId: shopId });
}

export function rememberPrintedPoster(shopId) {
  useSession.setState(({ printedPosters }) => ({
    printedPosters: { ...printedPosters, [shopId]: true },
  }));
}

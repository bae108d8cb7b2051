export function presentUser({ id, role, displayName, email, phone, notifyEnabled, createdAt }) {
  return { id, role, displayName, email, phone, notifyEnabled, createdAt };
}

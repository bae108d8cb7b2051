import { randomUUID } from 'node:crypto';

export default function activityCalls(stack, asOperator) {
  const query = { subjectId: randomUUID(), actorName: 'root', show: 'changes', cursor: '' };
  return { 'GET /operator/activity': () => asOperator({ query }) };
}

import { createBoss, WITHOUT_TIMERS } from './create-boss.js';
import { QUEUES } from './queues.js';

// pg-boss silently drops a job sent to a queue that was never created.
export async function installQueues(database) {
  const boss = await createBoss(database, WITHOUT_TIMERS).start();
  for (const queue of Object.values(QUEUES)) {
    await boss.createQueue(queue.name, queue);
    // createQueue leaves the options of a known queue as they were.
    await boss.updateQueue(queue.name, queue);
  }
  await boss.stop();
}

import { shuffle } from 'es-toolkit';

export const PASSWORD = 'one-free-bite';

export const TEST_CUSTOMER = {
  role: 'customer',
  email: 'customer@example.com',
  password: PASSWORD,
  displayName: 'Latte fan',
};

export const TEST_OWNER = {
  role: 'owner',
  email: 'owner@example.com',
  password: PASSWORD,
  displayName: 'Morning Moon',
};

export const TEST_OPERATOR = {
  role: 'operator',
  email: 'operator@example.com',
  password: PASSWORD,
  displayName: 'Operator',
};

const MOODS = ['Hungry', 'Sleepy', 'Sunny', 'Curious', 'Mapo', 'Yeonnam', 'Weekend', 'Midnight'];
const HABITS = ['walker', 'owl', 'reader', 'cyclist', 'busker'];

export const NEIGHBOURS = shuffle(
  HABITS.flatMap((habit) =>
    MOODS.map((mood) => ({
      role: 'customer',
      email: `${mood.toLowerCase()}.${habit}@example.com`,
      displayName: `${mood} ${habit}`,
    })),
  ),
);

// Most shops have an owner of their own, which keeps each owner well inside the limits on shops
// and uploads.
export function ownerOf({ name, belongsToTestOwner }) {
  if (belongsToTestOwner) return TEST_OWNER;
  const mailbox = name.toLowerCase().replace(/\W+/g, '.');
  return { role: 'owner', email: `${mailbox}@example.com`, displayName: name };
}

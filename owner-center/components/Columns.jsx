import { SimpleGrid } from '@mantine/core';

// One column of cards on a phone, and two on a desktop.
export default function Columns({ children }) {
  return (
    <SimpleGrid
      cols={{ base: 1, md: 2 }}
      spacing={{ base: 'sm', md: 'md' }}
      style={{ alignItems: 'start' }}
    >
      {children}
    </SimpleGrid>
  );
}

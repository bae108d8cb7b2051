import { Group, Title } from '@mantine/core';

// A part of a Detail, under a heading of its own.
export default function DetailSection({ title, action, children }) {
  return (
    <section>
      <Group justify="space-between" gap={0} mih={44}>
        <Title order={3} ff="text" fz="md" fw={700}>
          {title}
        </Title>
        {action}
      </Group>
      {children}
    </section>
  );
}

import { Group, Paper, Stack, Title } from '@mantine/core';
import { useId } from 'react';

// The card of the chosen row. `actions` are its buttons, the main one last.
export default function Detail({ title, actions, children }) {
  const titleId = useId();

  return (
    <Paper component="article" p={{ base: 'md', sm: 'lg' }} aria-labelledby={titleId}>
      <Stack gap="sm">
        <Group justify="space-between" gap="xs">
          <Title order={2} id={titleId} fz={24}>
            {title}
          </Title>
          <Group gap="xs">{actions}</Group>
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}

import { Paper, Title } from '@mantine/core';
import { useId } from 'react';

// A white card with a heading.
export default function Section({ title, children, ...props }) {
  const titleId = useId();

  return (
    <Paper component="section" p="md" aria-labelledby={titleId} {...props}>
      <Title order={2} id={titleId} ff="text" fz="lg" fw={700} mb="xs">
        {title}
      </Title>
      {children}
    </Paper>
  );
}

import { Group, Stack, Text } from '@mantine/core';
import PageTitle from './PageTitle';

export default function Page({ title, intro, action, children }) {
  return (
    <Stack gap="sm">
      <div className="screen-only">
        <Group justify="space-between" gap="xs" mih={44}>
          <PageTitle>{title}</PageTitle>
          {action}
        </Group>
        {intro && (
          <Text size="sm" c="dimmed" mt={4}>
            {intro}
          </Text>
        )}
      </div>
      {children}
    </Stack>
  );
}

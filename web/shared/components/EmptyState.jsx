import { Stack, Text, ThemeIcon } from '@mantine/core';
import Icon from './Icon';

export default function EmptyState({ icon, title, message, action, role }) {
  return (
    <Stack align="center" gap="sm" px="md" py="xl" ta="center">
      <ThemeIcon variant="light" size={80} radius="50%">
        <Icon path={icon} size={38} />
      </ThemeIcon>
      <Stack gap={4} maw={360} role={role} style={{ textWrap: 'balance' }}>
        <Text size="lg" fw={700}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {message}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}

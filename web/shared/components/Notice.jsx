import { Group, Text } from '@mantine/core';
import Icon from './Icon';
import colours from './themes/colours';

const TONES = {
  note: { role: 'status', ground: colours.cream, accent: colours.link },
  problem: { role: 'alert', ground: colours.blush, accent: colours.bad },
};

export default function Notice({ tone = 'note', icon, title, action, children }) {
  const { role, ground, accent } = TONES[tone];

  return (
    <Group
      role={role}
      bg={ground}
      bdrs="md"
      px="sm"
      py={action ? 4 : 'sm'}
      gap="xs"
      wrap="nowrap"
      align={title ? 'flex-start' : 'center'}
    >
      <Icon path={icon} colour={accent} />
      <Text component="div" size="sm" flex={1}>
        {title && (
          <Text fw={700} lh={1.4} c={accent}>
            {title}
          </Text>
        )}
        {children}
      </Text>
      {action}
    </Group>
  );
}

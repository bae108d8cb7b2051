import { Group } from '@mantine/core';
import Icon from './Icon';
import colours from './themes/colours';

const TONES = {
  good: { bg: colours.mint, c: colours.good },
  note: { bg: colours.cream, c: colours.link },
  bad: { bg: colours.blush, c: colours.bad },
  quiet: { bg: colours.chip, c: colours.quiet },
};

export default function Tag({ tone = 'good', icon, children }) {
  return (
    <Group
      {...TONES[tone]}
      gap={4}
      wrap="nowrap"
      w="fit-content"
      px={8}
      py={3}
      bdrs={6}
      fz="xs"
      fw={700}
    >
      {icon && <Icon path={icon} size={14} />}
      {children}
    </Group>
  );
}

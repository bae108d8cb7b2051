import { Box, Text } from '@mantine/core';
import colours from '../../../shared/components/themes/colours';

// Someone's own words, under a label that says whose they are.
export default function Quote({ label, children }) {
  return (
    <Box bg={colours.cream} p="sm" bdrs="sm">
      <Text size="xs" fw={700} c={colours.link}>
        {label}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {children}
      </Text>
    </Box>
  );
}

import { Box, Text } from '@mantine/core';
import FoldedText from '../../../shared/components/FoldedText';
import colours from '../../../shared/components/themes/colours';

// Someone's own words, under a label that says whose they are.
export default function Quote({ label, children }) {
  return (
    <Box bg={colours.cream} p="sm" bdrs="sm">
      <Text size="xs" fw={700} c={colours.link}>
        {label}
      </Text>
      <FoldedText>{children}</FoldedText>
    </Box>
  );
}

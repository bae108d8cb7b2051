import { Anchor, Box, rem, Text } from '@mantine/core';
import { useDisclosure, useElementSize } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

const FOLDED_LINES = 8;
const LINE_HEIGHTS = { sm: 20, md: 24 };

// Someone's own words, which may be a thousand line breaks. Mantine's Spoiler would make each text
// an unnamed landmark for screen readers.
export default function FoldedText({ size = 'sm', children }) {
  const { t } = useTranslation();
  const [isOpen, { toggle }] = useDisclosure(false);
  const { ref, height } = useElementSize();
  const lineHeight = LINE_HEIGHTS[size];
  const foldedHeight = FOLDED_LINES * lineHeight;

  return (
    <div>
      <Box mah={isOpen ? undefined : foldedHeight} style={{ overflow: 'hidden' }}>
        <Text ref={ref} size={size} lh={rem(lineHeight)} style={{ whiteSpace: 'pre-line' }}>
          {children}
        </Text>
      </Box>
      {height > foldedHeight && (
        <Anchor
          component="button"
          type="button"
          aria-expanded={isOpen}
          onClick={toggle}
          size="sm"
          fw={700}
          miw={44}
          h={44}
        >
          {t(isOpen ? 'common.fold' : 'common.readAll')}
        </Anchor>
      )}
    </div>
  );
}

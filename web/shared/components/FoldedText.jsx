import { Anchor, Box, rem, Text } from '@mantine/core';
import { useDidUpdate, useDisclosure, useElementSize } from '@mantine/hooks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

const FOLDED_LINES = 8;
const LINE_HEIGHTS = { sm: 20, md: 24 };
const USUAL_TEXT_SIZE = 16;

// Mantine's sizes follow the browser's text size, while a measured height is in real pixels.
function textScale() {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_TEXT_SIZE;
}

// Someone's own words, which may be a thousand line breaks. Mantine's Spoiler would make each text
// an unnamed landmark for screen readers.
export default function FoldedText({ size = 'sm', children }) {
  const { t } = useTranslation();
  const [isOpen, { toggle }] = useDisclosure(false);
  const { ref, height } = useElementSize();
  const lineHeight = LINE_HEIGHTS[size];
  const lineCount = Math.round(height / (lineHeight * textScale()));

  // Folding a long text would otherwise leave the reader far below it.
  const button = useRef(null);
  useDidUpdate(() => {
    if (!isOpen) button.current.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  return (
    <div>
      <Box mah={isOpen ? undefined : FOLDED_LINES * lineHeight} style={{ overflow: 'hidden' }}>
        <Text ref={ref} size={size} lh={rem(lineHeight)} style={{ whiteSpace: 'pre-line' }}>
          {children}
        </Text>
      </Box>
      {lineCount > FOLDED_LINES && (
        <Anchor
          ref={button}
          component="button"
          type="button"
          aria-expanded={isOpen}
          onClick={toggle}
          size="sm"
          fw={700}
          ta="start"
          miw={44}
          h={44}
        >
          {t(isOpen ? 'common.fold' : 'common.readAll')}
        </Anchor>
      )}
    </div>
  );
}

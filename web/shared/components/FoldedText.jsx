import { rem, Spoiler, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const FOLDED_LINES = 8;
const LINE_HEIGHTS = { sm: 20, md: 24 };

// Someone's own words, which may be a thousand line breaks.
export default function FoldedText({ size = 'sm', children }) {
  const { t } = useTranslation();
  const lineHeight = LINE_HEIGHTS[size];

  return (
    <Spoiler
      maxHeight={FOLDED_LINES * lineHeight}
      showLabel={t('common.readAll')}
      hideLabel={t('common.fold')}
    >
      <Text size={size} lh={rem(lineHeight)} style={{ whiteSpace: 'pre-line' }}>
        {children}
      </Text>
    </Spoiler>
  );
}

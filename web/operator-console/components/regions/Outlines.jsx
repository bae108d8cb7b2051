import { Box } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import colours from '../../../shared/components/themes/colours';

// The server's drawing of regions, each in the colour that `colourOf(name)` gives.
export default function Outlines({ drawing: { width, height, outlines }, colourOf }) {
  const { t } = useTranslation();

  return (
    <Box bg={colours.ground} bdrs="md" p="sm">
      <svg
        role="img"
        aria-label={t('regions.outlines', { count: outlines.length })}
        viewBox={`0 0 ${width} ${height}`}
        style={{ display: 'block', width: '100%', maxHeight: '22rem', overflow: 'visible' }}
      >
        {outlines.map(({ name, path }) => (
          <path
            key={name}
            d={path}
            fill={colourOf(name)}
            fillOpacity={0.25}
            fillRule="evenodd"
            stroke={colourOf(name)}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          >
            <title>{name}</title>
          </path>
        ))}
      </svg>
    </Box>
  );
}

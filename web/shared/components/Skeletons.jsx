import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export default function Skeletons({ heights = [180, 280] }) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm" role="progressbar" aria-label={t('states.loading')}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius="md" />
      ))}
    </Stack>
  );
}

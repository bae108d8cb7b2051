import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Section from '../../../shared/components/Section';
import CopyLink from '../CopyLink';

export default function PublicLink({ shop, link }) {
  const { t } = useTranslation();

  return (
    <Section title={t('poster.linkTitle')}>
      <Text size="sm" c="dimmed" mb="sm">
        {t(shop.status === 'approved' ? 'poster.linkHint' : 'poster.linkAwaitsApproval')}
      </Text>
      <CopyLink link={link} />
    </Section>
  );
}

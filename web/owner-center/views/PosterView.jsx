import { LANGUAGES } from '@hanip/rules';
import { Button, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiPrinterOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../shared/components/Chips';
import Columns from '../../shared/components/Columns';
import Icon from '../../shared/components/Icon';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import Section from '../../shared/components/Section';
import { useStore } from '../../shared/config/store';
import { useQr } from '../api/qr';
import useCurrentShop from '../components/frame/useCurrentShop';
import Poster from '../components/poster/Poster';
import ReplaceCode from '../components/poster/ReplaceCode';
import ChecklistLink from '../components/today/ChecklistLink';

export default function PosterView() {
  const { t, i18n } = useTranslation();
  const shop = useCurrentShop();
  const qrQuery = useQr(shop.id);

  // The poster is for customers, who may not read the owner's language.
  const [language, setLanguage] = useState(i18n.language);
  const languages = LANGUAGES.map((lng) => ({ value: lng, label: t('languageName', { lng }) }));

  // Ticks off the poster in the checklist.
  useWindowEvent('beforeprint', () => {
    useStore.setState(({ printedPosters }) => ({
      printedPosters: { ...printedPosters, [shop.id]: true },
    }));
  });

  const printButton = (
    <Button
      size="sm"
      leftSection={<Icon path={mdiPrinterOutline} size={20} />}
      onClick={() => window.print()}
    >
      {t('poster.print')}
    </Button>
  );

  return (
    <Page title={t('poster.title')} intro={t('poster.intro')} action={qrQuery.data && printButton}>
      <ChecklistLink shop={shop} />
      <QueryState query={qrQuery} skeletonHeights={[480]}>
        {(qr) => (
          <Columns>
            <Poster shopName={shop.name} payload={qr.payload} language={language} />
            <Stack gap="sm" className="screen-only">
              <Section title={t('poster.language')}>
                <Chips options={languages} value={language} onChange={setLanguage} />
              </Section>
              <ReplaceCode shop={shop} qr={qr} />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Page>
  );
}

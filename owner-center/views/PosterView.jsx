import { LANGUAGES } from '@hanip/rules';
import { Button, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiPrinterOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQr } from '../api/qr';
import Chips from '../components/Chips';
import Columns from '../components/Columns';
import Icon from '../components/Icon';
import Page from '../components/Page';
import Poster from '../components/poster/Poster';
import ReplaceCode from '../components/poster/ReplaceCode';
import QueryState from '../components/QueryState';
import Section from '../components/Section';
import ChecklistLink from '../components/today/ChecklistLink';
import { rememberPrintedPoster } from '../config/session';
import useCurrentShop from '../hooks/useCurrentShop';

export default function PosterView() {
  const { t, i18n } = useTranslation();
  const shop = useCurrentShop();
  const qrQuery = useQr(shop.id);

  // The poster is for customers, who may not read the owner's language.
  const [language, setLanguage] = useState(i18n.language);
  const languages = LANGUAGES.map((lng) => ({ value: lng, label: t('languageName', { lng }) }));

  useWindowEvent('beforeprint', () => rememberPrintedPoster(shop.id));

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

import { LANGUAGES, shopLink } from '@hanip/rules';
import { Button, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiPrinterOutline, mdiTrayArrowDown } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../shared/components/Chips';
import Columns from '../../shared/components/Columns';
import Icon from '../../shared/components/Icon';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import Section from '../../shared/components/Section';
import colours from '../../shared/components/themes/colours';
import { showErrorToast } from '../../shared/components/toasts';
import { SITE_URL } from '../../shared/config/site';
import { useStore } from '../../shared/config/store';
import { fetchCurrentQr, useQr } from '../api/qr';
import useCurrentShop from '../components/frame/useCurrentShop';
import PosterImage from '../components/poster/PosterImage';
import PublicLink from '../components/poster/PublicLink';
import ReplaceCode from '../components/poster/ReplaceCode';
import ChecklistLink from '../components/today/ChecklistLink';

// The counter's poster holds the secret that verifies a visit. The window's holds only a public link.
const KINDS = ['counter', 'window'];

export default function PosterView() {
  const { t, i18n } = useTranslation();
  const shop = useCurrentShop();
  const qrQuery = useQr(shop.id);
  const poster = useRef(null);

  const [kind, setKind] = useState(KINDS[0]);
  const kinds = KINDS.map((value) => ({ value, label: t(`poster.${value}.name`) }));
  const isForWindow = kind === 'window';
  const publicLink = shopLink(SITE_URL, shop.id);

  // The poster is for customers, who may not read the owner's language.
  const [language, setLanguage] = useState(i18n.language);
  const languages = LANGUAGES.map((lng) => ({ value: lng, label: t('languageName', { lng }) }));

  function tickOffInChecklist() {
    if (isForWindow) return;
    useStore.setState(({ printedPosters }) => ({
      printedPosters: { ...printedPosters, [shop.id]: true },
    }));
  }
  useWindowEvent('beforeprint', tickOffInChecklist);

  // The code may have been replaced on another device since this page last heard.
  async function drawWithCurrentCode() {
    const payload = isForWindow ? publicLink : (await fetchCurrentQr(shop.id)).payload;
    return poster.current.redraw(payload);
  }

  function save(imageUrl) {
    const link = document.createElement('a');
    link.href = imageUrl;
    link.download = `${t(`poster.${kind}.fileName`, { name: shop.name })}.png`;
    link.click();
    tickOffInChecklist();
  }

  const actions = (
    <Group gap={6}>
      <PosterButton
        variant="default"
        icon={mdiTrayArrowDown}
        draw={drawWithCurrentCode}
        onDrawn={save}
      >
        {t('poster.save')}
      </PosterButton>
      <PosterButton
        icon={mdiPrinterOutline}
        draw={drawWithCurrentCode}
        onDrawn={() => window.print()}
      >
        {t('poster.print')}
      </PosterButton>
    </Group>
  );

  return (
    <Page title={t('poster.title')} action={qrQuery.data && actions}>
      <ChecklistLink shop={shop} />
      <Stack gap={6} className="screen-only">
        <SegmentedControl
          aria-label={t('poster.kind')}
          radius="xl"
          bg={colours.line}
          maw={420}
          styles={{ label: { paddingBlock: 12 } }}
          data={kinds}
          value={kind}
          onChange={setKind}
        />
        <Text size="sm" c="dimmed">
          {t(`poster.${kind}.intro`)}
        </Text>
      </Stack>
      <QueryState query={qrQuery} skeletonHeights={[480]}>
        {(qr) => (
          <Columns>
            <PosterImage
              key={kind}
              ref={poster}
              kind={kind}
              headline={t(`poster.${kind}.headline`, { lng: language })}
              payload={isForWindow ? publicLink : qr.payload}
              shopName={shop.name}
              steps={t(`poster.${kind}.steps`, { lng: language, site: new URL(SITE_URL).host })}
            />
            <Stack gap="sm" className="screen-only">
              <Section title={t('poster.language')}>
                <Chips options={languages} value={language} onChange={setLanguage} />
              </Section>
              {isForWindow ? (
                <PublicLink shop={shop} link={publicLink} />
              ) : (
                <ReplaceCode shop={shop} qr={qr} />
              )}
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Page>
  );
}

function PosterButton({ icon, draw, onDrawn, ...props }) {
  const drawing = useMutation({ mutationFn: draw });

  // Callbacks given to mutate() are dropped if the page is left, so no other page gets printed.
  return (
    <Button
      size="sm"
      leftSection={<Icon path={icon} size={20} />}
      loading={drawing.isPending}
      onClick={() => drawing.mutate(null, { onSuccess: onDrawn, onError: showErrorToast })}
      {...props}
    />
  );
}

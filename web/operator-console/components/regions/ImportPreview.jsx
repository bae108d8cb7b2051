import { Button, ColorSwatch, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import colours from '../../../shared/components/themes/colours';
import { formatNumber } from '../../../shared/config/format';
import { useImportRegions } from '../../api/regions';
import Facts from '../lists/Facts';
import ReasonDialog from '../ReasonDialog';
import Outlines from './Outlines';

const NAMES_SHOWN_AT_FIRST = 8;
const CHANGE_COLOURS = { added: colours.good, reshaped: colours.bad, unchanged: colours.quiet };

// What importing would do. `previewed` is the file and the name properties that gave this plan.
export default function ImportPreview({ plan, previewed }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [isAsking, dialog] = useDisclosure();
  const importRegions = useImportRegions(previewed);

  const changes = Object.entries(CHANGE_COLOURS);
  const coloursByName = new Map(
    changes.flatMap(([change, colour]) => plan[change].map((name) => [name, colour])),
  );
  const merged = plan.merged.map(({ name, featureCount }) => `${name} (${featureCount})`);

  async function send(form) {
    await importRegions.send(form);
    navigate('/regions');
  }

  return (
    <>
      <Outlines drawing={plan.drawing} colourOf={(name) => coloursByName.get(name)} />
      <Facts
        facts={[
          ...changes.map(([change, colour]) => [
            t(`regions.import.${change}`),
            <Names key={change} names={plan[change]} colour={colour} />,
          ]),
          [t('regions.import.merged'), merged.length > 0 && <Names key="merged" names={merged} />],
          [t('regions.import.endedOffers'), formatNumber(plan.endedOfferCount)],
        ]}
      />
      <Button onClick={dialog.open}>{t('regions.import.button')}</Button>
      <ReasonDialog
        opened={isAsking}
        title={t('regions.import.question')}
        message={t('regions.import.message', {
          added: plan.added.length,
          reshaped: plan.reshaped.length,
          ended: plan.endedOfferCount,
        })}
        action={t('regions.import.action')}
        isOptional
        send={send}
        onClose={dialog.close}
      />
    </>
  );
}

function Names({ names, colour }) {
  const { t } = useTranslation();
  const [showsAll, { open: showAll }] = useDisclosure();
  const shown = showsAll ? names : names.slice(0, NAMES_SHOWN_AT_FIRST);

  return (
    <>
      <Group gap={6} fw={700}>
        {colour && <ColorSwatch color={colour} size={12} withShadow={false} />}
        {formatNumber(names.length)}
      </Group>
      <div>{shown.join(', ')}</div>
      {shown.length < names.length && (
        <Button variant="subtle" size="sm" px="xs" ml={-10} onClick={showAll}>
          {t('lists.showAll')}
        </Button>
      )}
    </>
  );
}

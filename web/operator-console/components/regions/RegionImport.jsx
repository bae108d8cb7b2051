import { MAX_NAME_PROPERTIES, MAX_REGION_FILE_MEGABYTES } from '@hanip/rules';
import { Button, Checkbox, FileButton, Group, SimpleGrid, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import { errorMessage } from '../../../shared/config/errorMessages';
import { joinFacts } from '../../../shared/config/format';
import { usePreviewImport, useReadProperties } from '../../api/regions';
import Detail from '../lists/Detail';
import ImportPreview from './ImportPreview';

export default function RegionImport() {
  const { t } = useTranslation();
  const forgetChoice = useRef(null);
  const reading = useReadProperties();
  const { variables: file, data: contents } = reading;

  function read(chosen) {
    if (chosen) reading.mutate(chosen);
    // Otherwise the browser ignores the same file when it is chosen again, once corrected.
    forgetChoice.current();
  }

  return (
    <Detail title={t('regions.import.title')}>
      <Text size="sm" c="dimmed">
        {t('regions.import.intro', { megabytes: MAX_REGION_FILE_MEGABYTES })}
      </Text>
      <Group gap="xs">
        <FileButton accept=".geojson,.json" resetRef={forgetChoice} onChange={read}>
          {(props) => (
            <Button
              {...props}
              size="sm"
              variant={contents ? 'default' : 'filled'}
              loading={reading.isPending}
            >
              {t('regions.import.choose')}
            </Button>
          )}
        </FileButton>
        <Text size="sm" role="status">
          {joinFacts(
            file?.name,
            contents && t('regions.import.features', { count: contents.featureCount }),
          )}
        </Text>
      </Group>
      {reading.error && <FileProblem error={reading.error} />}
      {contents && <NameChoice file={file} properties={contents.properties} />}
    </Detail>
  );
}

function NameChoice({ file, properties }) {
  const { t } = useTranslation();
  const preview = usePreviewImport();
  const examples = new Map(properties.map(({ key, example }) => [key, example]));
  const [nameProperties, setNameProperties] = useState(examples.has('name') ? ['name'] : []);
  const firstName = nameProperties.map((key) => examples.get(key)).join(' ');

  function choose(keys) {
    setNameProperties(keys);
    preview.reset();
  }

  return (
    <>
      <Checkbox.Group
        label={t('regions.import.names')}
        description={t('regions.import.namesHint')}
        inputWrapperOrder={['label', 'description', 'input']}
        maxSelectedValues={MAX_NAME_PROPERTIES}
        value={nameProperties}
        onChange={choose}
      >
        <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }} spacing="sm" mt="sm">
          {properties.map(({ key, example, valueCount }) => (
            <Checkbox
              key={key}
              value={key}
              size="md"
              label={key}
              description={joinFacts(example, t('regions.import.values', { count: valueCount }))}
            />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      {preview.error && <FileProblem error={preview.error} />}
      {preview.data ? (
        <ImportPreview plan={preview.data} previewed={preview.variables} />
      ) : (
        <Group gap="xs">
          <Button
            size="sm"
            disabled={nameProperties.length === 0}
            loading={preview.isPending}
            onClick={() => preview.mutate({ file, nameProperties })}
          >
            {t('regions.import.preview')}
          </Button>
          {firstName && <Text size="sm">{t('regions.import.example', { name: firstName })}</Text>}
        </Group>
      )}
    </>
  );
}

function FileProblem({ error }) {
  const { t } = useTranslation();
  const { feature, movedRegions } = error.details ?? {};

  return (
    <Notice tone="problem" icon={mdiAlertCircleOutline} title={feature}>
      {movedRegions
        ? t('regions.import.wouldMove', { names: movedRegions.join(', ') })
        : errorMessage(error)}
    </Notice>
  );
}

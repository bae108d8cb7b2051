import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import useEditor from '../../../shared/components/modals/useEditor';
import QueryState from '../../../shared/components/QueryState';
import colours from '../../../shared/components/themes/colours';
import { formatNumber } from '../../../shared/config/format';
import { useDecideOnRegion, useRegion } from '../../api/regions';
import SubjectActivity from '../activity/SubjectActivity';
import Detail from '../lists/Detail';
import Facts from '../lists/Facts';
import ReasonDialog from '../ReasonDialog';
import Outlines from './Outlines';
import StateTag from './StateTag';

export default function RegionDetail({ id }) {
  const { t } = useTranslation();

  return (
    <QueryState query={useRegion(id)}>
      {(region) => (
        <Detail title={region.name} actions={<OpenOrClose region={region} />}>
          <Outlines
            drawing={region.drawing}
            colourOf={() => (region.enabled ? colours.orange : colours.quiet)}
          />
          <Facts
            facts={[
              [t('regions.state'), <StateTag key="state" region={region} />],
              [t('regions.shops'), formatNumber(region.shopCount)],
              [t('regions.onlyHere'), formatNumber(region.affectedShopCount)],
            ]}
          />
          <SubjectActivity subjectId={region.id} />
        </Detail>
      )}
    </QueryState>
  );
}

function OpenOrClose({ region: { id, name, enabled, affectedShopCount } }) {
  const { t } = useTranslation();
  const offered = enabled ? 'close' : 'open';
  // The dialog keeps the decision that it was opened for, even if a colleague makes it meanwhile.
  const dialog = useEditor();
  const decision = dialog.subject ?? offered;
  const decide = useDecideOnRegion(id, decision);

  return (
    <>
      <Button
        size="sm"
        variant={enabled ? 'default' : 'filled'}
        onClick={() => dialog.edit(offered)}
      >
        {t(`regions.${offered}.button`)}
      </Button>
      <ReasonDialog
        opened={dialog.isOpen}
        title={t(`regions.${decision}.title`, { name })}
        message={t(`regions.${decision}.message`, { count: affectedShopCount })}
        action={t(`regions.${decision}.action`)}
        isOptional={decision === 'open'}
        draftKey={`${decision}-region:${id}`}
        send={decide.send}
        onClose={dialog.close}
      />
    </>
  );
}

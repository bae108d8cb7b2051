import { Button } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useParams } from 'react-router';
import Icon from '../../../shared/components/Icon';
import classes from './lists.module.css';

// A list, and beside it the detail that `children(id)` draws of the row chosen in the address.
// A narrow window shows one of the two at a time.
export default function ListAndDetail({ list, children: drawDetail }) {
  const { t } = useTranslation();
  const { id } = useParams();
  const { search } = useLocation();

  return (
    <div className={classes.split} data-has-detail={id ? '' : undefined}>
      <div className={classes.list}>{list}</div>
      {id && (
        <div key={id}>
          <Button
            component={Link}
            to={{ pathname: '..', search }}
            relative="path"
            variant="subtle"
            size="sm"
            px="xs"
            leftSection={<Icon path={mdiArrowLeft} size={20} />}
            hiddenFrom="lg"
          >
            {t('lists.back')}
          </Button>
          {drawDetail(id)}
        </div>
      )}
    </div>
  );
}

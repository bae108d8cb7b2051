import { Switch } from '@mantine/core';
import { useDidUpdate, useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../../shared/config/store';
import classes from './Arrivals.module.css';
import { allowChime, canChime, playChime } from './chime';

export default function ChimeSwitch({ newestVisitId }) {
  const { t } = useTranslation();
  const isOn = useStore((state) => state.chimes ?? false);
  const [isAllowed, setIsAllowed] = useState(canChime);
  const allow = () => allowChime(() => setIsAllowed(canChime()));

  useWindowEvent('click', () => isOn && allow());
  useDidUpdate(() => {
    if (isOn && newestVisitId) playChime();
  }, [newestVisitId]);

  function toggle() {
    useStore.setState({ chimes: !isOn });
    if (!isOn) allow().then(playChime);
  }

  return (
    <Switch
      size="md"
      labelPosition="left"
      label={t('arrivals.chime')}
      description={isOn && !isAllowed && t('arrivals.tapForSound')}
      checked={isOn}
      classNames={{ body: classes.chime }}
      onChange={toggle}
    />
  );
}

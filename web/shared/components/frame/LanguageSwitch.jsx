import { LANGUAGES } from '@hanip/rules';
import { NavLink } from '@mantine/core';
import { mdiTranslate } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../config/store';
import Icon from '../Icon';

// Names the other language in its own words, for someone who can't read this one.
export default function LanguageSwitch(props) {
  const { t, i18n } = useTranslation();
  const language = LANGUAGES.find((other) => other !== i18n.language);

  return (
    <NavLink
      component="button"
      lang={language}
      label={t('languageName', { lng: language })}
      leftSection={<Icon path={mdiTranslate} />}
      onClick={() => useStore.setState({ language })}
      {...props}
    />
  );
}

import { MAX_CONSOLE_SEARCH_LENGTH } from '@hanip/rules';
import { TextInput } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { createSearchParams, useNavigate, useSearchParams } from 'react-router';
import Icon from '../../../shared/components/Icon';

export default function SearchField() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [params] = useSearchParams();
  const searched = params.get('q') ?? '';

  function search(event) {
    event.preventDefault();
    const q = new FormData(event.currentTarget).get('q').trim();
    if (q) navigate(`/search?${createSearchParams({ q })}`);
  }

  return (
    <form role="search" onSubmit={search}>
      <TextInput
        key={searched}
        name="q"
        type="search"
        defaultValue={searched}
        maxLength={MAX_CONSOLE_SEARCH_LENGTH}
        autoComplete="off"
        aria-label={t('search.title')}
        placeholder={t('search.hint')}
        leftSection={<Icon path={mdiMagnify} size={20} />}
        leftSectionPointerEvents="none"
        styles={{ wrapper: { '--input-height-md': '2.75rem' } }}
      />
    </form>
  );
}

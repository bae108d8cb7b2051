import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import { formatDate } from '../../../shared/config/format';
import { useProblems } from '../../api/problems';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';

export default function ProblemList({ state, shopId, exceptId, empty, emptyText }) {
  const { t } = useTranslation();
  const query = useProblems({ state, shopId });
  const data = query.data?.filter(({ id }) => id !== exceptId);

  return (
    <PagedList query={{ ...query, data }} empty={empty} emptyText={emptyText}>
      {({ id, shopName, kind, answer, createdAt }) => (
        <ListRow
          to={`/problems/${id}`}
          title={t(`problems.kinds.${kind}`)}
          facts={[shopName, formatDate(createdAt)]}
          tag={
            <Tag tone={answer ? 'quiet' : 'note'}>
              {t(answer ? 'problems.states.answered' : 'problems.states.open')}
            </Tag>
          }
        />
      )}
    </PagedList>
  );
}

import { useRegions } from '../../api/regions';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';
import StateTag from './StateTag';

export default function RegionList({ q, state, empty }) {
  return (
    <PagedList query={useRegions({ q, state })} empty={empty}>
      {(region) => (
        <ListRow
          to={`/regions/${region.id}`}
          title={region.name}
          tag={<StateTag region={region} />}
        />
      )}
    </PagedList>
  );
}

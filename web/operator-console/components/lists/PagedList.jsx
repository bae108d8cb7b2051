import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import MoreButton from '../../../shared/components/MoreButton';
import QueryState from '../../../shared/components/QueryState';
import classes from './lists.module.css';

// Draws each item of a useList() query with `children(item)`. With none it draws `empty`, such as
// a page's EmptyState, or else a quiet line of `emptyText`.
export default function PagedList({ query, empty, emptyText, children: drawItem }) {
  const { t } = useTranslation();
  const emptyLine = (
    <Text size="sm" c="dimmed" py="xs">
      {emptyText ?? t('lists.nothingFound')}
    </Text>
  );

  return (
    <QueryState query={query} skeletonHeights={[56, 56, 56]}>
      {(items) =>
        items.length === 0 ? (
          (empty ?? emptyLine)
        ) : (
          <>
            <ul className={classes.items}>
              {items.map((item) => (
                <li key={item.id}>{drawItem(item)}</li>
              ))}
            </ul>
            {query.hasNextPage && (
              <MoreButton
                loading={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}

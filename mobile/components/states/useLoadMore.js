import { useEffect, useState } from 'react';

// Gives a list's onEndReached. A list reports its end only once, so if that comes during a
// refetch, the next page is fetched after it.
export default function useLoadMore({
  data,
  hasNextPage,
  isFetching,
  isPaused,
  isError,
  fetchNextPage,
}) {
  const [lengthAtEnd, setLengthAtEnd] = useState(null);
  const isAtEnd = lengthAtEnd === data?.length;
  const shouldLoad = isAtEnd && hasNextPage && !isFetching && !isPaused && !isError;

  useEffect(() => {
    if (shouldLoad) fetchNextPage();
  }, [shouldLoad, fetchNextPage]);

  return () => setLengthAtEnd(data?.length);
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

// A tab stays mounted while the user is elsewhere, so nothing else would bring it up to date.
export default function useRefetchOnReturn(query) {
  const refetch = query?.refetch;
  useFocusEffect(
    useCallback(() => {
      refetch?.({ cancelRefetch: false });
    }, [refetch]),
  );
}

import useNowAtDeadlines from './useNowAtDeadlines';

// True until the deadline passes, and false if there is none.
export default function useIsBefore(deadline) {
  const now = useNowAtDeadlines([deadline]);
  return Boolean(deadline) && now < new Date(deadline);
}

import { useSelector } from 'react-redux';
import draftsOf from '../config/drafts';
import { selectUserId } from '../redux/slices/session.slice';
import useServices from './useServices';

// The signed-in user's review drafts. They are read on demand, so typing re-renders no caller.
export default function useDrafts() {
  return draftsOf(useSelector(selectUserId), useServices());
}

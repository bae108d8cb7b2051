import { Navigate } from 'react-router';
import pages from '../pages';

export default function HomeView() {
  return <Navigate to={`/${pages[0].name}`} replace />;
}

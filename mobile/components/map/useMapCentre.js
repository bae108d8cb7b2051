import { boxCentre } from '@hanip/rules';
import { useSelector } from 'react-redux';
import { boxOf } from '../../config/mapRegions';
import { selectRegion } from '../../redux/slices/map.slice';

export default function useMapCentre() {
  return boxCentre(boxOf(useSelector(selectRegion)));
}

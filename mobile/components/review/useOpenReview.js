import { useNavigation } from '@react-navigation/native';

export default function useOpenReview() {
  const navigation = useNavigation();
  return (visitId) => navigation.navigate('WriteReview', { visitId });
}

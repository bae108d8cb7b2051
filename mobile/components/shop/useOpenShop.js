import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenShop() {
  const navigation = useNavigation();
  return useCallback((shopId) => navigation.navigate('ShopDetail', { shopId }), [navigation]);
}

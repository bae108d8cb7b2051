import { useOutletContext } from 'react-router';

// The shop in the page's address. ShopFrame has loaded it before any of its views is drawn.
export default function useCurrentShop() {
  return useOutletContext();
}

import { useStore } from '../../../shared/config/store';

// Whether this browser is a counter device, which has Today and can open no other page.
export default function useIsCounter() {
  return useStore((state) => Boolean(state.counter));
}

import useServices from './useServices';

// The phone's parts (map, scanner, location and the rest), as they were handed to App.
export default function useDevice() {
  return useServices().device;
}

import { useSearchParams } from 'react-router';

// A choice among `values`, the first by default, as props for FilterChips. It is kept in the
// address, so a link or a reload keeps it.
export default function useFilter(name, values) {
  const [params, setParams] = useSearchParams();
  const value = values.find((known) => known === params.get(name)) ?? values[0];
  const onChange = (chosen) =>
    setParams({ ...Object.fromEntries(params), [name]: chosen }, { replace: true });

  return { values, value, onChange };
}

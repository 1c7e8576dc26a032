import { useListCrewsQuery } from '../../api/api';

const NO_CREWS = [];

/** Returns the company's crews. The API's largest page holds more crews than any company has. */
export function useCrews() {
  const { data, isLoading, error, refetch } = useListCrewsQuery({ limit: 200 });
  return { crews: data?.items ?? NO_CREWS, isLoading, error, refetch };
}

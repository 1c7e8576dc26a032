import { useDispatch } from 'react-redux';

/** Calls endpoints that are chosen at run time. Both functions reject with an ApiError. */
export function useRequest() {
  const dispatch = useDispatch();
  return {
    runQuery: (endpoint, args) =>
      dispatch(endpoint.initiate(args, { subscribe: false, forceRefetch: true })).unwrap(),
    runMutation: (endpoint, args) => dispatch(endpoint.initiate(args, { track: false })).unwrap(),
  };
}

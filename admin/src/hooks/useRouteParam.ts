import { useParams } from 'react-router';

export function useRouteParam(name: string): string {
  const value = useParams()[name];
  if (value === undefined) {
    throw new Error(`the current route has no parameter named ${name}`);
  }
  return value;
}

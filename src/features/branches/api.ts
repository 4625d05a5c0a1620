import { api } from '@/api/client';

/** The branches that the signed-in user may access. */
export function useBranches() {
  return api.useQuery(
    'get',
    '/branches',
    { params: { query: { limit: 500 } } },
    { select: page => page.items },
  );
}

/** The default value of a BranchField: the user's only branch, or '' when they must choose. */
export function useDefaultBranchId(): string {
  const { data: branches = [] } = useBranches();
  return branches.length === 1 ? (branches[0]?.id ?? '') : '';
}

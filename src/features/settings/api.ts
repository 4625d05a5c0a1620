import { api, pagination } from '@/api/client';
import { usePermission } from '@/api/currentUser';
import type { QueryOf } from '@/api/types';

export function useOverdueLoanCount() {
  return api.useQuery('get', '/loans/counts', undefined, {
    enabled: usePermission('follow_up_loans'),
    select: counts => counts.overdue,
  });
}

export function useUpdateProfile() {
  return api.useMutation('put', '/auth/me');
}

export function useChangePassword() {
  return api.useMutation('put', '/auth/password');
}

export function useInstitution() {
  return api.useQuery('get', '/settings/institution');
}

export function useUpdateInstitution() {
  return api.useMutation('put', '/settings/institution');
}

export function useCreateBranch() {
  return api.useMutation('post', '/branches');
}

export function useUpdateBranch() {
  return api.useMutation('put', '/branches/{branch_id}');
}

export function useUsers(query: QueryOf<'/users'>) {
  return api.useInfiniteQuery('get', '/users', { params: { query } }, pagination);
}

export function useUser(userId: string) {
  return api.useQuery('get', '/users/{user_id}', { params: { path: { user_id: userId } } });
}

export function useCreateUser() {
  return api.useMutation('post', '/users');
}

export function useUpdateUser() {
  return api.useMutation('put', '/users/{user_id}');
}

export function useSetUserPassword() {
  return api.useMutation('put', '/users/{user_id}/password');
}

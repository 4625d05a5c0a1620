import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';

export type DocumentOwner = Pick<Schemas['DocumentInput'], 'ownerType' | 'ownerId'>;

export function useDocuments(query: QueryOf<'/documents'>) {
  return api.useInfiniteQuery(
    'get',
    '/documents',
    { params: { query } },
    { ...pagination, placeholderData: keepPreviousData },
  );
}

export function useAttachDocument() {
  return api.useMutation('post', '/documents');
}

export function useRenameDocument() {
  return api.useMutation('put', '/documents/{document_id}');
}

export function useRemoveDocument() {
  return api.useMutation('delete', '/documents/{document_id}');
}

import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';

const POLL_MILLISECONDS = 3_000;
/** How long after sending a delivery report is worth polling for. */
const REPORT_WAIT_MILLISECONDS = 60_000;

/** A preview of text that is still being typed is not saved for offline reading. */
const previewOptions = { placeholderData: keepPreviousData, persister: undefined, gcTime: 0 };

function isAboutToChange({ status, sentAt }: Schemas['SmsMessageSummary']): boolean {
  const isRecent = sentAt !== null && Date.now() - Date.parse(sentAt) < REPORT_WAIT_MILLISECONDS;
  return status === 'queued' || (status === 'sent' && isRecent);
}

export function useSmsSettings() {
  return api.useQuery('get', '/settings/sms');
}

export function useUpdateSmsSettings() {
  return api.useMutation('put', '/settings/sms');
}

export function useSmsTemplates() {
  return api.useQuery('get', '/sms/templates');
}

export function useCreateSmsTemplate() {
  return api.useMutation('post', '/sms/templates');
}

export function useUpdateSmsTemplate() {
  return api.useMutation('put', '/sms/templates/{template_id}');
}

export function useDeleteSmsTemplate() {
  return api.useMutation('delete', '/sms/templates/{template_id}');
}

/** Fills the placeholders with example values. */
export function useExamplePreview(body: string) {
  return api.useQuery('post', '/sms/templates/preview', { body: { body } }, previewOptions);
}

export function useClientSmsPreview(body: Schemas['ClientSmsInput']) {
  return api.useQuery('post', '/sms/messages/preview', { body }, previewOptions);
}

export function useSmsMessages(query: QueryOf<'/sms/messages'>) {
  const isConfigured = useSmsSettings().data?.isConfigured;
  return api.useInfiniteQuery(
    'get',
    '/sms/messages',
    { params: { query } },
    {
      ...pagination,
      refetchInterval: ({ state }) =>
        isConfigured && state.data?.pages[0]?.items.some(isAboutToChange)
          ? POLL_MILLISECONDS
          : false,
    },
  );
}

export function useSendClientSms() {
  return api.useMutation('post', '/sms/messages');
}

export function useResendSms() {
  return api.useMutation('post', '/sms/messages/{message_id}/resend');
}

export function useSmsBatches() {
  return api.useInfiniteQuery('get', '/sms/batches', {}, pagination);
}

/** Polls while the batch is on screen and any of its messages has no final status. */
export function useSmsBatch(batchId: string) {
  return api.useQuery(
    'get',
    '/sms/batches/{batch_id}',
    { params: { path: { batch_id: batchId } } },
    {
      refetchInterval: ({ state: { data } }) =>
        data && data.queuedCount + data.sentCount > 0 ? POLL_MILLISECONDS : false,
    },
  );
}

/** A mutation, because the user confirms these counts and they must never come from a cache. */
export function usePreviewBulkSms() {
  return api.useMutation('post', '/sms/batches/preview');
}

export function useSendBulkSms() {
  return api.useMutation('post', '/sms/batches');
}

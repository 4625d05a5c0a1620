import { api } from '@/api/client';

/** An institution has few products, so one page holds them all. */
export function useLoanProducts(filter: { active?: boolean } = {}) {
  return api.useQuery(
    'get',
    '/loan-products',
    { params: { query: { ...filter, limit: 500 } } },
    { select: page => page.items },
  );
}

export function useCreateLoanProduct() {
  return api.useMutation('post', '/loan-products');
}

export function useUpdateLoanProduct() {
  return api.useMutation('put', '/loan-products/{product_id}');
}

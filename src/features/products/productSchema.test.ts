import { buildRecord } from '@test/records';
import { productSchema, toFormValues } from './productSchema';

const product = buildRecord('LoanProductDetail', {
  name: 'Biashara',
  ratePct: '1.166667',
  minAmount: '1000.00',
  maxAmount: '50000.00',
  minTerm: 1,
  maxTerm: 12,
  penaltyCapPct: null,
});

test('an unedited product is submitted with the same terms', () => {
  expect(productSchema.parse(toFormValues(product))).toEqual({
    ...product,
    id: undefined,
    minAmount: '1000',
    maxAmount: '50000',
  });
});

test('refuses a fee that takes the whole loan', () => {
  const { error } = productSchema.safeParse({ ...toFormValues(product), feePct: '100' });

  expect(error.issues.map(issue => issue.path)).toEqual([['feePct']]);
});

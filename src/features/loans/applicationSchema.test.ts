import { buildRecord } from '@test/records';
import { buildApplicationSchema } from './applicationSchema';

const product = buildRecord('LoanProductDetail', {
  minAmount: '1000.00',
  maxAmount: '55000.00',
  minTerm: 2,
  maxTerm: 6,
});

function findFirstMessage(values, availableLimit = '50000.00') {
  const input = { principal: '12000', termCount: '3', purpose: 'Stock', ...values };
  return buildApplicationSchema(product, availableLimit).safeParse(input).error?.issues[0].message;
}

test('accepts an amount equal to the available limit', () => {
  expect(findFirstMessage({ principal: '50000' })).toBeUndefined();
});

test('names the limit first when the amount also exceeds the product', () => {
  expect(findFirstMessage({ principal: '60000' })).toMatch(/Over the limit.*KES.50,000/);
});

test('names the range of the product for an amount below it', () => {
  expect(findFirstMessage({ principal: '999' })).toMatch(/KES.1,000 to KES.55,000/);
});

test('refuses cents', () => {
  expect(findFirstMessage({ principal: '1200.50' })).toMatch(/without cents/);
});

test('refuses a term outside the product', () => {
  expect(findFirstMessage({ termCount: '7' })).toMatch(/from 2 to 6/);
});

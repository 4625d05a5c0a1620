import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { describeAction, describeField, describeValue, summarizeChanges } from './wording';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server/mizania');
const ACTION_PATTERN = /(?:action ?= ?|Change\(\s*)"(\w+\.\w+)"/g;

function listServerActions() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.py'))
    .map(name => readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8'))
    .flatMap(source => [...source.matchAll(ACTION_PATTERN)].map(match => match[1]));
}

test('every action that the server logs has a translation', () => {
  const actions = listServerActions();

  expect(actions).toContain('loan.approved');
  expect(actions.filter(action => !i18next.exists(`audit.actions.${action}`))).toEqual([]);
});

test('an unknown action is shown in words', () => {
  expect(describeAction('savings_account.opened')).toBe('Savings account opened');
});

test('an unknown field is shown in words', () => {
  expect(describeField('shareCapital')).toBe('Share capital');
});

test.each([
  ['money', '50000.00', 'KES\u00a050,000'],
  ['percentage', '10.500000', '10.5%'],
  ['phone', '+254712345678', '0712 345 678'],
  ['month', '2026-09', 'September 2026'],
  ['weekdays', '1, 7', 'Monday, Sunday'],
  ['choice', 'written_off', 'Written off'],
  ['choice', 'false', 'No'],
  ['text', null, 'None'],
])('the %s value %p is shown as %p', (kind, value, expected) => {
  expect(describeValue(kind, value)).toBe(expected);
});

test.each(['$t(common.save)', 'constructor'])('the typed text %p is shown unchanged', text => {
  expect(describeValue('choice', text)).toBe(text);
});

test('the summary of a new record with many fields is its amount', () => {
  const changes = [
    { field: 'amount', kind: 'money', oldValue: null, newValue: '3000.00' },
    { field: 'date', kind: 'date', oldValue: null, newValue: '2026-03-10' },
    { field: 'payee', kind: 'text', oldValue: null, newValue: 'Landlord' },
  ];

  expect(summarizeChanges(changes)).toEqual(['Amount: KES\u00a03,000']);
});

test('the summary of a cleared field shows what it held', () => {
  const changes = [{ field: 'occupation', kind: 'text', oldValue: 'Tailor', newValue: null }];

  expect(summarizeChanges(changes)).toEqual(['Occupation: Tailor → None']);
});

import audit from '@/features/audit/strings/en.json';
import auth from '@/features/auth/strings/en.json';
import clients from '@/features/clients/strings/en.json';
import collections from '@/features/collections/strings/en.json';
import documents from '@/features/documents/strings/en.json';
import files from '@/features/files/strings/en.json';
import finance from '@/features/finance/strings/en.json';
import home from '@/features/home/strings/en.json';
import hr from '@/features/hr/strings/en.json';
import imports from '@/features/imports/strings/en.json';
import investors from '@/features/investors/strings/en.json';
import loans from '@/features/loans/strings/en.json';
import lock from '@/features/lock/strings/en.json';
import messaging from '@/features/messaging/strings/en.json';
import paybill from '@/features/paybill/strings/en.json';
import payments from '@/features/payments/strings/en.json';
import products from '@/features/products/strings/en.json';
import reports from '@/features/reports/strings/en.json';
import search from '@/features/search/strings/en.json';
import settings from '@/features/settings/strings/en.json';
import support from '@/features/support/strings/en.json';
import sync from '@/features/sync/strings/en.json';
import shared from './strings/en.json';

export const en = {
  ...shared,
  audit,
  auth,
  clients,
  collections,
  documents,
  files,
  finance,
  home,
  hr,
  imports,
  investors,
  loans,
  lock,
  messaging,
  paybill,
  payments,
  products,
  reports,
  search,
  settings,
  support,
  sync,
};

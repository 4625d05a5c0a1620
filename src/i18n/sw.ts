import audit from '@/features/audit/strings/sw.json';
import auth from '@/features/auth/strings/sw.json';
import clients from '@/features/clients/strings/sw.json';
import collections from '@/features/collections/strings/sw.json';
import documents from '@/features/documents/strings/sw.json';
import files from '@/features/files/strings/sw.json';
import finance from '@/features/finance/strings/sw.json';
import home from '@/features/home/strings/sw.json';
import hr from '@/features/hr/strings/sw.json';
import imports from '@/features/imports/strings/sw.json';
import investors from '@/features/investors/strings/sw.json';
import loans from '@/features/loans/strings/sw.json';
import lock from '@/features/lock/strings/sw.json';
import messaging from '@/features/messaging/strings/sw.json';
import paybill from '@/features/paybill/strings/sw.json';
import payments from '@/features/payments/strings/sw.json';
import products from '@/features/products/strings/sw.json';
import reports from '@/features/reports/strings/sw.json';
import search from '@/features/search/strings/sw.json';
import settings from '@/features/settings/strings/sw.json';
import support from '@/features/support/strings/sw.json';
import sync from '@/features/sync/strings/sw.json';
import shared from './strings/sw.json';

export const sw = {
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

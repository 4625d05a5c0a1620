import { auditScreens } from '@/features/audit/routes';
import { clientsScreens } from '@/features/clients/routes';
import { collectionsScreens } from '@/features/collections/routes';
import { documentsScreens } from '@/features/documents/routes';
import { filesScreens } from '@/features/files/routes';
import { financeScreens } from '@/features/finance/routes';
import { homeScreens } from '@/features/home/routes';
import { hrScreens } from '@/features/hr/routes';
import { importsScreens } from '@/features/imports/routes';
import { investorsScreens } from '@/features/investors/routes';
import { loansScreens } from '@/features/loans/routes';
import { messagingScreens } from '@/features/messaging/routes';
import { paybillScreens } from '@/features/paybill/routes';
import { paymentsScreens } from '@/features/payments/routes';
import { productsScreens } from '@/features/products/routes';
import { reportsScreens } from '@/features/reports/routes';
import { searchScreens } from '@/features/search/routes';
import { settingsScreens } from '@/features/settings/routes';
import { supportScreens } from '@/features/support/routes';
import { syncScreens } from '@/features/sync/routes';

/** Every screen behind sign-in. */
export const signedInScreens = {
  ...auditScreens,
  ...clientsScreens,
  ...collectionsScreens,
  ...documentsScreens,
  ...filesScreens,
  ...financeScreens,
  ...homeScreens,
  ...hrScreens,
  ...importsScreens,
  ...investorsScreens,
  ...loansScreens,
  ...messagingScreens,
  ...paybillScreens,
  ...paymentsScreens,
  ...productsScreens,
  ...reportsScreens,
  ...searchScreens,
  ...settingsScreens,
  ...supportScreens,
  ...syncScreens,
};

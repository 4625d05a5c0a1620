import { captureScenes } from '../support/scenes';
import { openAndPress, type Step } from '../support/steps';

async function openPayment(app, user, query: string) {
  const payment = await user.getFirst(`/payments?${query}`);
  await app.navigate('Payment', { paymentId: payment.id });
}

const openMatched = (app, user) => openPayment(app, user, 'matchState=matched&source=mpesa');
const openUnmatched = (app, user) => openPayment(app, user, 'matchState=unmatched');

function createSheetScene(name: string, openScreen: Step, ...controlNames: (string | RegExp)[]) {
  return { name, isStatic: true, open: openAndPress(openScreen, ...controlNames) };
}

const openInbox = app => app.navigate('Payments');
const openHeld = app => app.navigate('HeldReceipts');
const openPaybill = app => app.navigate('PaybillSettings');

/** A scene may not change the demo data, so the server's answer is an existing payment. */
async function openResult(app, user) {
  const { id } = await user.getFirst('/payments?matchState=matched&source=cash');
  const json = await user.get(`/payments/${id}`);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route('**/payments', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 201, json, headers })
      : route.continue(),
  );
  await openInbox(app);
}

captureScenes('payments', [
  { name: 'inbox', open: openInbox },
  { name: 'unmatched', open: app => app.navigate('Payments', { matchState: 'unmatched' }) },
  { name: 'reversed', open: app => app.navigate('Payments', { matchState: 'reversed' }) },
  { name: 'payment-matched', open: openMatched },
  { name: 'payment-unmatched', open: openUnmatched },
  { name: 'payment-reversed', open: (app, user) => openPayment(app, user, 'matchState=reversed') },
  createSheetScene('loan-picker', openInbox, 'Record payment'),
  createSheetScene('record', openInbox, 'Record payment', /LN\d+.*(Active|Overdue)/),
  createSheetScene(
    'record-result',
    openResult,
    'Record payment',
    /LN\d+.*(Active|Overdue)/,
    /^(Arrears|Next due) KES/,
    /^Confirm KES/,
  ),
  createSheetScene('menu', openMatched, 'More actions'),
  createSheetScene('assign', openUnmatched, /Similar account number/),
  createSheetScene('move', openMatched, 'More actions', /^Move to/, /LN\d+.*(Active|Overdue)/),
  createSheetScene('reverse', openMatched, 'More actions', /^Reverse/),
  createSheetScene('refund', openUnmatched, 'More actions', /^Mark as refunded/),
]);

captureScenes('paybill', [
  { name: 'settings', open: openPaybill },
  createSheetScene('number', openPaybill, 'Change number'),
  createSheetScene('rotate', openPaybill, /^Replace the addresses/),
  { name: 'ussd', open: app => app.navigate('UssdSettings') },
  { name: 'held', open: openHeld },
  createSheetScene('held-enter', openHeld, 'Enter details'),
  createSheetScene('held-dismiss', openHeld, 'Dismiss'),
]);

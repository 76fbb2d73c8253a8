// Saved cards. The processor holds the card; we hold its reference and what a person knows it by.
import { UNPAID_STATUSES } from '#core/booking/states.js';
import { toIso } from '#core/valley/time.js';
import { ApiError, found, signedOut } from '../errors.js';

const MAX_CARDS = 20;
const FORGOTTEN_PER_RUN = 20;
const SHOWN = ['id', 'brand', 'last4', 'expMonth', 'expYear', 'createdAt'];

export const RETURN_TO_APP = '/payment-methods/return';

/** Where the card page ends: at a page of the web app or, without one, back in the phone app. */
export const returnUrlOf = ({ publicUrl }, returnPath = `/api${RETURN_TO_APP}`) => publicUrl + returnPath;

const cardsOf = (db, userId) => db.selectFrom('paymentMethods').where('userId', '=', userId);

/** Waits for the processor, and words its failure for the traveler. */
async function fromProcessor({ log }, call) {
  try {
    return await call;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    log.warn({ cause: error.message }, 'The card processor failed');
    throw new ApiError(502, 'payment_unavailable', 'The card processor is not answering. Try again shortly.');
  }
}

async function customerFor(context, user) {
  const { db, processor } = context;
  const known = db.selectFrom('processorCustomers').select('ref').where('userId', '=', user.id);
  if (!(await known.executeTakeFirst())) {
    const ref = await fromProcessor(context, processor.addCustomer(user));
    const remember = (userId) =>
      db
        .insertInto('processorCustomers')
        .values({ ref, userId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
    // One whose account has been deleted meanwhile, or that lost a race, is kept without a user, to be forgotten.
    const owner = db.selectFrom('users').select('id').where('id', '=', user.id);
    if (!(await remember(owner)).numInsertedOrUpdatedRows) await remember(null);
  }
  return (await known.executeTakeFirstOrThrow(signedOut)).ref;
}

/** Drops a customer that the processor no longer knows, with the cards that went with it. */
const dropCustomer = (db, userId, ref) =>
  db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('processorCustomers')
      .where('ref', '=', ref)
      .executeTakeFirst();
    if (numDeletedRows) await tx.deleteFrom('paymentMethods').where('userId', '=', userId).execute();
  });

export const listCards = ({ db }, userId) =>
  cardsOf(db, userId).select(SHOWN).orderBy('createdAt', 'desc').orderBy('id').execute();

export const findCard = (db, userId, id) =>
  cardsOf(db, userId).selectAll().where('id', '=', id).executeTakeFirst();

async function insistOnRoom(context, user) {
  if ((await listCards(context, user.id)).length < MAX_CARDS) return;
  throw new ApiError(409, 'too_many_cards', `You can keep ${MAX_CARDS} cards. Remove one first.`);
}

export async function startCardSetup(context, user, returnPath) {
  await insistOnRoom(context, user);
  const returnUrl = returnUrlOf(context, returnPath);
  const start = (customer) =>
    fromProcessor(context, context.processor.startCardSetup({ customer, returnUrl }));
  const customer = await customerFor(context, user);
  const setup = await start(customer);
  if (setup) return setup;
  await dropCustomer(context.db, user.id, customer);
  return found(await start(await customerFor(context, user)), 'customer');
}

/** Saves the card from a finished setup, or a demo card. Saving one setup twice gives the same card. */
export async function saveCard(context, user, id, source) {
  const { db, now, processor } = context;
  await insistOnRoom(context, user);
  const customer = await customerFor(context, user);
  const card = await fromProcessor(context, processor.collectCard({ customer, ...source }));
  await db
    .insertInto('paymentMethods')
    .values({ ...card, id, userId: user.id, createdAt: toIso(now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return cardsOf(db, user.id)
    .select(SHOWN)
    .where((eb) => eb.or({ id, ref: card.ref }))
    .executeTakeFirstOrThrow();
}

export async function removeCard(context, userId, id) {
  const { db, processor } = context;
  const card = found(await findCard(db, userId, id), 'card');
  const waiting = await db
    .selectFrom('bookings')
    .select('title')
    .where('paymentMethodId', '=', id)
    .where('status', 'in', UNPAID_STATUSES)
    .executeTakeFirst();
  if (waiting) {
    throw new ApiError(409, 'card_in_use', `This card is to pay for ${waiting.title}. Cancel that first.`);
  }
  await fromProcessor(context, processor.removeCard(card.ref));
  await db.deleteFrom('paymentMethods').where('id', '=', id).execute();
}

async function forgetCustomer({ db, log, processor }, { ref }) {
  try {
    await processor.removeCustomer(ref);
    await db.deleteFrom('processorCustomers').where('ref', '=', ref).execute();
  } catch (error) {
    log.warn({ cause: error.message }, 'The card processor kept a customer, and will be asked again');
  }
}

export async function forgetFormerCustomers(context) {
  const former = await context.db
    .selectFrom('processorCustomers')
    .select('ref')
    .where('userId', 'is', null)
    .limit(FORGOTTEN_PER_RUN)
    .execute();
  await Promise.all(former.map((customer) => forgetCustomer(context, customer)));
}

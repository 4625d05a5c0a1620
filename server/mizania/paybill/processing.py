"""Turns callbacks into payments or held receipts. Every step is safe to repeat."""

import logging
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import DeadlockDetected, LockNotAvailable, QueryCanceled
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session

from mizania.core.database import SessionFactory
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution
from mizania.paybill.confirmation import parse_receipt
from mizania.paybill.held import hold_callbacks
from mizania.paybill.models import HoldReason
from mizania.paybill.spool import Callback, Spool
from mizania.payments.ingestion import find_stored_receipt_nos, ingest_receipts

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
LOCK_TIMEOUT = "2s"
STATEMENT_TIMEOUT = "15s"

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)
_CONTENTION_ERRORS = (DeadlockDetected, LockNotAvailable, QueryCanceled)


def drain_spool(spool: Spool, session_factory: SessionFactory) -> None:
    """Store the spooled callbacks, and delete each file after its commit.

    Raises one of `DATABASE_UNAVAILABLE_ERRORS` if the database does not answer.
    """
    paths = spool.list_paths()
    for start in range(0, len(paths), BATCH_SIZE):
        with spool.claim_callbacks(paths[start : start + BATCH_SIZE]) as callbacks:
            batches: dict[UUID, list[Callback]] = defaultdict(list)
            for callback in callbacks:
                batches[callback.institution_id].append(callback)
            for batch in batches.values():
                _drain_batch(spool, session_factory, batch)


def store_callbacks(session_factory: SessionFactory, callbacks: Sequence[Callback]) -> None:
    """Match or hold `callbacks`, which are all of one institution, in one transaction."""
    with _begin_with_timeouts(session_factory) as session:
        institution = session.get_one(Institution, callbacks[0].institution_id)
        actor = create_system_actor(institution)
        receipts = []
        unparseable = []
        with_old_token = []
        for callback in callbacks:
            receipt = parse_receipt(callback.body, callback.received_at)
            if receipt is None:
                unparseable.append(callback)
            elif callback.token_version == institution.paybill_token_version:
                receipts.append(receipt)
            else:
                with_old_token.append((callback, receipt.receipt_no))
        ingest_receipts(session, actor, receipts)
        hold_callbacks(session, actor, unparseable, HoldReason.UNPARSEABLE)
        if with_old_token:
            stored_nos = find_stored_receipt_nos(session, actor, [no for _, no in with_old_token])
            unseen = [callback for callback, no in with_old_token if no not in stored_nos]
            hold_callbacks(session, actor, unseen, HoldReason.OLD_TOKEN)


def _drain_batch(spool: Spool, session_factory: SessionFactory, batch: Sequence[Callback]) -> None:
    """If the batch fails, store each half on its own, down to the callback that is the cause."""
    try:
        store_callbacks(session_factory, batch)
    except Exception as error:
        is_contention = isinstance(getattr(error, "orig", None), _CONTENTION_ERRORS)
        if isinstance(error, DATABASE_UNAVAILABLE_ERRORS) and not is_contention:
            raise
        if len(batch) > 1:
            middle = len(batch) // 2
            _drain_batch(spool, session_factory, batch[:middle])
            _drain_batch(spool, session_factory, batch[middle:])
        elif is_contention:
            logger.warning("Paybill callback %s timed out and stays in the spool", batch[0].id)
        else:
            logger.exception("Matching Paybill callback %s failed", batch[0].id)
            _hold_failed_callback(spool, session_factory, batch[0])
    else:
        spool.delete_callbacks(batch)


def _hold_failed_callback(
    spool: Spool, session_factory: SessionFactory, callback: Callback
) -> None:
    with _begin_with_timeouts(session_factory) as session:
        institution = session.get(Institution, callback.institution_id)
        if institution is None:
            spool.reject_callback(callback)
            return
        hold_callbacks(session, create_system_actor(institution), [callback], HoldReason.FAILED)
    spool.delete_callbacks([callback])


@contextmanager
def _begin_with_timeouts(session_factory: SessionFactory) -> Iterator[Session]:
    with session_factory.begin() as session:
        is_local = True
        session.execute(
            select(
                func.set_config("lock_timeout", LOCK_TIMEOUT, is_local),
                func.set_config("statement_timeout", STATEMENT_TIMEOUT, is_local),
            )
        )
        yield session

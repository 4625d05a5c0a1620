"""Imports every table, for Alembic and for processes that load only some domains."""

# ruff: noqa: F401
import mizania.audit.models
import mizania.auth.models
import mizania.clients.models
import mizania.collections.models
import mizania.core.idempotency
import mizania.documents.models
import mizania.files.models
import mizania.finance.models
import mizania.hr.models
import mizania.imports.models
import mizania.institutions.models
import mizania.ledger.models
import mizania.loans.models
import mizania.mail.models
import mizania.messaging.models
import mizania.paybill.models
import mizania.payments.models
import mizania.support.models
import mizania.sync.models
import mizania.ussd.models
from mizania.core.models import Base

metadata = Base.metadata

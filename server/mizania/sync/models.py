from sqlalchemy.orm import Mapped

from mizania.core.models import InstitutionRecord, UserId


class AppliedDraft(InstitutionRecord):
    """Stops a draft that is sent again from undoing a later change. Its id is the draft's."""

    __tablename__ = "applied_drafts"

    user_id: Mapped[UserId]

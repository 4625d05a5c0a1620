"""Tells the Socket.IO server who is behind a socket, and whether they may see lending events."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from mizania.auth.access_tokens import create_user_actor, decode_sign_in_id
from mizania.auth.models import SignIn, StaffUser
from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.database import SessionFactory
from mizania.core.settings import Settings
from mizania.institutions.models import Institution


@dataclass(frozen=True)
class SignInSocketAuthorizer:
    settings: Settings
    session_factory: SessionFactory

    def decode_sign_in_id(self, access_token: str) -> UUID:
        return decode_sign_in_id(self.settings, access_token)

    def load_actors(self, sign_in_ids: Collection[UUID]) -> dict[UUID, Actor]:
        statement = (
            select(SignIn.id, StaffUser, Institution.timezone)
            .join(StaffUser, StaffUser.id == SignIn.user_id)
            .join(Institution, Institution.id == StaffUser.institution_id)
            .where(SignIn.id.in_(sign_in_ids), StaffUser.active)
        )
        with self.session_factory() as session:
            return {
                sign_in_id: create_user_actor(user, timezone)
                for sign_in_id, user, timezone in session.execute(statement)
            }

    def may_receive_events(self, actor: Actor) -> bool:
        return has_permission(actor, Permission.VIEW_LOANS)

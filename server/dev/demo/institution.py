"""The demo institution: three branches and a user for each role."""

from datetime import timedelta
from random import Random

import time_machine
from sqlalchemy.orm import Session

from dev.demo.context import DemoContext
from dev.logins import load_demo_logins
from mizania.auth.access_tokens import create_user_actor
from mizania.auth.schemas import UserInput
from mizania.auth.users import create_user
from mizania.core.actor import Role
from mizania.core.clock import get_now, to_local_date
from mizania.core.settings import Settings
from mizania.institutions.lookup import get_first_branch
from mizania.institutions.models import Institution
from mizania.institutions.service import create_branch
from mizania.onboarding.schemas import InstitutionInput
from mizania.onboarding.service import create_institution

INSTITUTION_AGE = timedelta(days=400)
BRANCH_NAMES = ("Nairobi CBD", "Thika", "Nakuru")
ADMINISTRATOR_NAME = "Grace Wanjiru"
STAFF_NAMES = {
    Role.MANAGER: "David Otieno",
    Role.OFFICER: "Faith Chebet",
    Role.ACCOUNTANT: "Peter Mutua",
    Role.HR: "Amina Hassan",
}


def seed_institution(session: Session, settings: Settings) -> DemoContext:
    now = get_now()
    logins = load_demo_logins()
    with time_machine.travel(now - INSTITUTION_AGE):
        institution_values = InstitutionInput(
            name="Tumaini Credit",
            branch_name=BRANCH_NAMES[0],
            admin_name=ADMINISTRATOR_NAME,
            email=logins.emails[Role.ADMIN],
            password=logins.password,
        )
        administrator = create_institution(session, settings, institution_values)
        timezone = session.get_one(Institution, administrator.institution_id).timezone
        actor = create_user_actor(administrator, timezone)
        branches = [
            get_first_branch(session, actor),
            *(create_branch(session, actor, name=name) for name in BRANCH_NAMES[1:]),
        ]
        actors = {Role.ADMIN: actor}
        for role, name in STAFF_NAMES.items():
            user_values = UserInput(
                name=name,
                email=logins.emails[role],
                role=role,
                branch_id=branches[0].id if role is Role.OFFICER else None,
                password=logins.password,
            )
            user = create_user(session, actor, settings, user_values)
            actors[role] = create_user_actor(user, timezone)
    return DemoContext(
        session=session,
        settings=settings,
        random=Random(2026),
        opened_on=to_local_date(administrator.created_at, timezone),
        today=to_local_date(now, timezone),
        branches=branches,
        actors=actors,
    )

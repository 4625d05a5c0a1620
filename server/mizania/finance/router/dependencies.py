from typing import Annotated

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor

Accountant = Annotated[Actor, require_permission(Permission.MANAGE_FINANCE)]

from mizania.core.errors import ConflictError


class DuplicateNationalIdError(ConflictError):
    """Names no client, because the other client can be in a branch outside the actor's scope."""

    code = "duplicate_national_id"
    field = "nationalId"

    def __init__(self) -> None:
        super().__init__("nationalId is already registered in this institution")

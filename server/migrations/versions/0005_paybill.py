"""Create held Paybill callbacks and payment indexes"""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    pass

import pytest

from tests.support.lender import Lender


@pytest.fixture
def lender(http, clock):
    """On Thursday 3 September 2026, so that the month has two past working days."""
    clock.move_to("2026-09-03")
    return Lender(http)

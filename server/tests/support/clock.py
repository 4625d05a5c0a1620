from datetime import UTC, datetime
from zoneinfo import ZoneInfo

TIMEZONE = "Africa/Nairobi"


class Clock:
    def __init__(self, traveller):
        self._traveller = traveller

    @staticmethod
    def parse_local_time(day, time="09:00"):
        local_time = datetime.fromisoformat(f"{day}T{time}").replace(tzinfo=ZoneInfo(TIMEZONE))
        return local_time.astimezone(UTC)

    def move_to(self, day, time="09:00"):
        self._traveller.move_to(self.parse_local_time(day, time))

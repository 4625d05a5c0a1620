"""The countries in which an institution can be created."""

from enum import StrEnum


class Country(StrEnum):
    """ISO 3166-1 alpha-2 codes."""

    KENYA = "KE"
    RWANDA = "RW"
    TANZANIA = "TZ"
    UGANDA = "UG"

    @classmethod
    def _missing_(cls, value: object) -> "Country | None":
        """Accept the English name in place of the code."""
        return cls.__members__.get(str(value).upper())


TIMEZONES_BY_COUNTRY = {
    Country.KENYA: "Africa/Nairobi",
    Country.RWANDA: "Africa/Kigali",
    Country.TANZANIA: "Africa/Dar_es_Salaam",
    Country.UGANDA: "Africa/Kampala",
}

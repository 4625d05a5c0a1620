from pydantic import Field

from mizania.core.schemas import ApiModel, ShortText


class UssdRequest(ApiModel):
    """One step of a session. The aggregator's other fields are not needed."""

    phone_number: ShortText = ""
    text: str = Field(default="", max_length=2000, description="All inputs so far, joined by *")


class UssdSettingsInput(ApiModel):
    enabled: bool


class UssdSettings(ApiModel):
    enabled: bool
    callback_url: str

from typing import Protocol


class SmsGateway(Protocol):
    def send(self, phone: str, body: str) -> str:
        """Submit one message and return the provider's id for it."""

"""The templates that an institution starts with. Each fits one SMS with a typical name."""

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.messaging.models import SmsEvent, SmsLanguage, SmsSettings, SmsTemplate

DEFAULT_BODIES = {
    SmsLanguage.ENGLISH: {
        SmsEvent.DUE_SOON: (
            "Dear {name}, your installment of {amount} is due on {due}. "
            "Pay by M-PESA Paybill, account {account}. Thank you."
        ),
        SmsEvent.MISSED: (
            "Dear {name}, you missed a payment due on {due}. "
            "Please pay {amount} today by M-PESA Paybill, account {account}."
        ),
        SmsEvent.PAYMENT_RECEIVED: (
            "Dear {name}, we have received {amount} for loan {account}. "
            "Your balance is {balance}. Thank you."
        ),
        SmsEvent.DISBURSED: (
            "Dear {name}, we have paid out {amount} for loan {account}. "
            "You will repay {balance}, starting on {due}."
        ),
    },
    SmsLanguage.SWAHILI: {
        SmsEvent.DUE_SOON: (
            "Mpendwa {name}, malipo yako ya {amount} yanatakiwa tarehe {due}. "
            "Lipa kwa M-PESA Paybill, akaunti {account}. Asante."
        ),
        SmsEvent.MISSED: (
            "Mpendwa {name}, malipo ya tarehe {due} yamechelewa. "
            "Tafadhali lipa {amount} leo kwa M-PESA Paybill, akaunti {account}."
        ),
        SmsEvent.PAYMENT_RECEIVED: (
            "Mpendwa {name}, tumepokea {amount} kwa mkopo {account}. "
            "Salio lako ni {balance}. Asante."
        ),
        SmsEvent.DISBURSED: (
            "Mpendwa {name}, tumekupa {amount} kwa mkopo {account}. "
            "Utalipa jumla ya {balance}, kuanzia tarehe {due}."
        ),
    },
}


def create_default_sms_templates(session: Session, actor: Actor) -> None:
    session.add(SmsSettings(institution_id=actor.institution_id))
    session.add_all(
        SmsTemplate(institution_id=actor.institution_id, event=event, language=language, body=body)
        for language, bodies in DEFAULT_BODIES.items()
        for event, body in bodies.items()
    )
    session.flush()

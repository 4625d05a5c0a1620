"""How many SMS a provider charges for one message body (3GPP TS 23.038)."""

from math import ceil

_GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
# Each of these is sent as two characters.
_GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[]~|€")
_GSM_CHARACTERS = _GSM_BASIC_CHARACTERS | _GSM_EXTENSION_CHARACTERS


def needs_unicode(body: str) -> bool:
    """One character outside GSM-7, such as a curly quote, makes the whole message UCS-2."""
    return not _GSM_CHARACTERS.issuperset(body)


def count_segments(body: str) -> int:
    if needs_unicode(body):
        length = len(body.encode("utf-16-be")) // 2
        single_length, concatenated_length = 70, 67
    else:
        length = len(body) + sum(map(body.count, _GSM_EXTENSION_CHARACTERS))
        single_length, concatenated_length = 160, 153
    return 1 if length <= single_length else ceil(length / concatenated_length)

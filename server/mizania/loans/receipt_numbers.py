import secrets


def generate_receipt_no() -> str:
    """Return a number for a payment that has none. It is longer than any M-PESA receipt number."""
    return f"RC{secrets.token_hex(6).upper()}"

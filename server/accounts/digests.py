from django.utils.crypto import salted_hmac


def compute_keyed_digest(value: str) -> str:
    """Hash `value` with SECRET_KEY, so that a copy of the database cannot be brute-forced."""
    return salted_hmac("accounts", value, algorithm="sha256").hexdigest()

from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import User
from accounts.rate_limits import consume_rate_limit
from households.errors import HouseholdFullError, InviteExpiredError, InviteNotFoundError
from households.models import INVITE_CODE_LENGTH, MAX_MEMBER_COUNT, Household

# Omits 0, O, 1, I and L, which are easy to confuse.
INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
INVITE_LIFETIME = timedelta(days=7)


def generate_invite_code() -> str:
    """Return a random code that no household has."""
    while True:
        invite_code = get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)
        if not Household.objects.filter(invite_code=invite_code).exists():
            return invite_code


def replace_invite_code(*, household: Household) -> None:
    household.invite_code = generate_invite_code()
    household.invite_expires_at = timezone.now() + INVITE_LIFETIME
    household.save(update_fields=["invite_code", "invite_expires_at"])


def find_invited_household(*, user: User, invite_code: str) -> Household:
    """Count an attempt by `user` and return the household of `invite_code`.

    Call it outside a transaction: a rollback would undo the count.
    """
    consume_rate_limit(limit_name="invite_attempts_hourly", subject=str(user.id))
    try:
        return Household.objects.get(invite_code=invite_code, emptied_at=None)
    except Household.DoesNotExist:
        raise InviteNotFoundError from None


def check_invite(*, household: Household, invite_code: str) -> None:
    """Raise unless `invite_code` admits one more member to the locked `household`."""
    if household.invite_code != invite_code:
        raise InviteNotFoundError
    if household.memberships.count() >= MAX_MEMBER_COUNT:
        raise HouseholdFullError
    if household.invite_expires_at <= timezone.now():
        raise InviteExpiredError

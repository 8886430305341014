"""Household membership. A change locks the user first and the household second."""

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import User
from households.invites import replace_invite_code
from households.models import MAX_MEMBER_COUNT, Household, Membership


def get_household(user: User) -> Household | None:
    try:
        return user.membership.household
    except Membership.DoesNotExist:
        return None


def lock_user(*, user: User) -> User:
    """Return a fresh copy of `user`, whose membership stays fixed until the transaction ends."""
    try:
        # no_key lets other transactions insert rows that refer to the user meanwhile.
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist:
        raise AuthenticationFailed("The account was deleted during this request.") from None


def add_member(*, household: Household, user: User) -> None:
    """Add `user` to a `household` that begin_household_write returned and that is not full."""
    used_indexes = set(household.memberships.values_list("index", flat=True))
    free_index = min(set(range(MAX_MEMBER_COUNT)) - used_indexes)
    Membership.objects.create(household=household, user=user, index=free_index)
    _record_membership_change(household)


def remove_member(*, household: Household, user: User) -> None:
    """Remove `user` from a `household` that begin_household_write returned."""
    household.memberships.filter(user=user).delete()
    replace_invite_code(household=household)
    _record_membership_change(household)


def _record_membership_change(household: Household) -> None:
    household.membership_changed_at = household.synced_at
    household.emptied_at = None if household.memberships.exists() else timezone.now()
    household.save(update_fields=["membership_changed_at", "emptied_at"])

import pytest
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import User
from households.memberships import add_member, lock_user, remove_member


def test_user_deleted_during_a_request_is_unauthenticated(newcomer):
    User.objects.filter(id=newcomer.id).delete()

    with pytest.raises(AuthenticationFailed):
        lock_user(user=newcomer)


def test_new_member_reuses_the_index_of_the_removed_member(household, owner, partner, newcomer):
    remove_member(household=household, user=owner)

    add_member(household=household, user=newcomer)

    assert household.memberships.get(index=0).user == newcomer

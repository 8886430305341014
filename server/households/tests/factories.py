import factory

from accounts.tests.factories import UserFactory
from core.formats import get_current_instant
from households.invites import INVITE_LIFETIME, generate_invite_code
from households.models import Household, Membership


class HouseholdFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Household

    time_zone = "Europe/Madrid"
    created_at = factory.LazyFunction(get_current_instant)
    updated_at = factory.SelfAttribute("created_at")
    synced_at = factory.SelfAttribute("created_at")
    membership_changed_at = factory.SelfAttribute("created_at")
    invite_code = factory.LazyFunction(generate_invite_code)
    invite_expires_at = factory.LazyAttribute(lambda row: row.created_at + INVITE_LIFETIME)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    household = factory.SubFactory(HouseholdFactory)
    index = factory.LazyAttribute(lambda row: row.household.memberships.count())

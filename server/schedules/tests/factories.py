from datetime import time

import factory
from django.utils import timezone

from schedules.models import CareNeed, ShiftAssignment, ShiftType


class SyncedRowFactory(factory.django.DjangoModelFactory):
    updated_at = factory.LazyFunction(timezone.now)
    synced_at = factory.SelfAttribute("household.synced_at")


class ShiftTypeFactory(SyncedRowFactory):
    class Meta:
        model = ShiftType

    household = factory.SelfAttribute("owner.membership.household")
    name = "Late"
    code = "L"
    colour = "amber"
    start = time(14)
    end = time(22)


class ShiftAssignmentFactory(SyncedRowFactory):
    class Meta:
        model = ShiftAssignment

    household = factory.SelfAttribute("user.membership.household")
    shift_type = factory.SubFactory(ShiftTypeFactory, owner=factory.SelfAttribute("..user"))
    source = "manual"


class CareNeedFactory(SyncedRowFactory):
    class Meta:
        model = CareNeed

    label = "After school"
    weekdays = [1, 2, 3, 4, 5, 6, 7]
    start = time(15)
    end = time(20)

from schedules.limits import MAX_CARE_NEEDS_PER_HOUSEHOLD, MAX_CAREGIVER_WINDOWS_PER_HOUSEHOLD
from schedules.models import CaregiverWindow, CareNeed
from schedules.serializers import CaregiverWindowSerializer, CareNeedSerializer
from sync.batch import RowLimit
from sync.entities.base import RowEntity


class CareNeedEntity(RowEntity[CareNeed]):
    name = "careNeed"
    model = CareNeed
    serializer_class = CareNeedSerializer
    limits = (RowLimit(CareNeed, MAX_CARE_NEEDS_PER_HOUSEHOLD, "care needs per household"),)


class CaregiverWindowEntity(RowEntity[CaregiverWindow]):
    name = "caregiverWindow"
    model = CaregiverWindow
    serializer_class = CaregiverWindowSerializer
    limits = (
        RowLimit(
            CaregiverWindow, MAX_CAREGIVER_WINDOWS_PER_HOUSEHOLD, "caregiver windows per household"
        ),
    )

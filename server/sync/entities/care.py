from schedules.models import CaregiverWindow, CareNeed
from schedules.serializers import CaregiverWindowSerializer, CareNeedSerializer
from sync.entities.base import RowEntity


class CareNeedEntity(RowEntity[CareNeed]):
    name = "careNeed"
    model = CareNeed
    serializer_class = CareNeedSerializer


class CaregiverWindowEntity(RowEntity[CaregiverWindow]):
    name = "caregiverWindow"
    model = CaregiverWindow
    serializer_class = CaregiverWindowSerializer

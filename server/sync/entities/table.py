from sync.entities.base import Entity
from sync.entities.care import CaregiverWindowEntity, CareNeedEntity
from sync.entities.conflicts import ConflictEntity
from sync.entities.events import EventEntity
from sync.entities.settings import HouseholdEntity, ProfileEntity
from sync.entities.shifts import AssignmentEntity, PatternEntity, ShiftTypeEntity

ENTITY_BY_NAME: dict[str, Entity] = {
    entity.name: entity
    for entity in (
        ProfileEntity(),
        HouseholdEntity(),
        ShiftTypeEntity(),
        PatternEntity(),
        AssignmentEntity(),
        EventEntity(),
        CareNeedEntity(),
        CaregiverWindowEntity(),
        ConflictEntity(),
    )
}

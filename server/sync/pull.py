from datetime import datetime
from typing import Any

from django.db.models import Q

from accounts.models import User
from accounts.serializers import MemberSerializer, UserSerializer
from conflicts.models import Conflict
from conflicts.serializers import ConflictSerializer
from core.fields import MIN_INSTANT
from core.formats import format_instant
from households.memberships import get_household
from households.serializers import HouseholdColumnsSerializer
from schedules import models, serializers
from sync.row_reader import RowReader

READER_BY_LIST_NAME = {
    "shiftTypes": RowReader(models.ShiftType.objects.all(), serializers.ShiftTypeSerializer()),
    "patterns": RowReader(models.Pattern.objects.all(), serializers.PatternSerializer()),
    "assignments": RowReader(
        models.ShiftAssignment.objects.all(), serializers.AssignmentSerializer()
    ),
    "events": RowReader(models.Event.objects.all(), serializers.EventSerializer()),
    "careNeeds": RowReader(models.CareNeed.objects.all(), serializers.CareNeedSerializer()),
    "caregiverWindows": RowReader(
        models.CaregiverWindow.objects.all(), serializers.CaregiverWindowSerializer()
    ),
    "conflicts": RowReader(Conflict.objects.all(), ConflictSerializer()),
}
MEMBER_READER = RowReader(User.objects.order_by("membership__index"), MemberSerializer())
# to_representation keeps no state, so all requests share these and skip building their fields.
USER_SERIALIZER = UserSerializer()
HOUSEHOLD_SERIALIZER = HouseholdColumnsSerializer()


def pull_changes(*, user: User, since: datetime | None) -> dict[str, Any]:
    """Return the `/sync` response: what `user` may see that changed after the cursor `since`.

    The cursor is read with the household, before any row, and no upper bound is applied. A row
    that is written meanwhile therefore arrives twice rather than never.
    """
    household = get_household(user)
    if household is None:
        return _build_empty_snapshot(USER_SERIALIZER.to_representation(user))

    # A cursor ahead of the household's comes from another household or from before a restore.
    is_snapshot = (
        since is None or not household.membership_changed_at <= since <= household.synced_at
    )
    if is_snapshot:
        rows = _read_rows(Q(household=household, deleted=False))
    elif since == household.synced_at:
        rows = {name: [] for name in READER_BY_LIST_NAME}
    else:
        rows = _read_rows(Q(household=household, synced_at__gt=since))

    # Read last: a caller who is still a member now was one while the rows were read.
    members = MEMBER_READER.read_rows(Q(membership__household=household))
    member_ids = [member["id"] for member in members]
    if user.id not in member_ids:
        return _build_empty_snapshot(
            USER_SERIALIZER.to_representation(user) | {"householdId": None}
        )
    return {
        "cursor": format_instant(household.synced_at),
        "isSnapshot": is_snapshot,
        "user": USER_SERIALIZER.to_representation(user),
        "household": HOUSEHOLD_SERIALIZER.to_representation(household) | {"memberIds": member_ids},
        "members": members,
        **rows,
    }


def _read_rows(condition: Q) -> dict[str, list[dict[str, Any]]]:
    return {name: reader.read_rows(condition) for name, reader in READER_BY_LIST_NAME.items()}


def _build_empty_snapshot(user: dict[str, Any]) -> dict[str, Any]:
    return {
        "cursor": format_instant(MIN_INSTANT),
        "isSnapshot": True,
        "user": user,
        "household": None,
        "members": [],
        **{name: [] for name in READER_BY_LIST_NAME},
    }

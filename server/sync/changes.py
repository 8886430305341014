from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from conflicts.services import recompute_conflicts
from households.broadcast import broadcast_change
from households.memberships import lock_user
from households.models import Membership
from households.sync_timestamp import begin_household_write
from sync.batch import Batch
from sync.change import AcceptedStatus, Change, ChangeRejectedError, RejectionCode
from sync.change_serializers import parse_change
from sync.entities.table import ENTITY_BY_NAME
from sync.models import AppliedChange

Outcome = AcceptedStatus | ChangeRejectedError


def apply_changes(*, user: User, changes: Sequence[Any]) -> list[dict[str, str]]:
    """Apply `changes`, given in their wire format, in order. Return one result for each."""
    valid_changes: dict[int, Change] = {}
    outcomes: dict[int, Outcome] = {}
    # Validation comes before the transaction, so that it does not block other writers.
    for index, data in enumerate(changes):
        try:
            valid_changes[index] = parse_change(data)
        except ChangeRejectedError as error:
            outcomes[index] = error
    if valid_changes:
        valid_outcomes = _write_changes(user, list(valid_changes.values()))
        outcomes.update(zip(valid_changes, valid_outcomes, strict=True))
    return [_build_result(data, outcomes[index]) for index, data in enumerate(changes)]


@transaction.atomic
def _write_changes(user: User, changes: list[Change]) -> list[Outcome]:
    user = lock_user(user=user)
    try:
        household_id = user.membership.household_id
    except Membership.DoesNotExist:
        error = ChangeRejectedError(RejectionCode.NO_HOUSEHOLD, "The caller has no household.")
        return [error] * len(changes)

    household = begin_household_write(household_id=household_id)
    batch = Batch(user=user, household=household)
    for entity in ENTITY_BY_NAME.values():
        if entity_changes := [change for change in changes if change.entity == entity.name]:
            entity.load_rows(batch, entity_changes)
    earlier_ids = set(
        AppliedChange.objects.filter(
            user=user, change_id__in=[change.id for change in changes]
        ).values_list("change_id", flat=True)
    )

    applied_ids = set(earlier_ids)
    outcomes = [_apply_change(batch, change, applied_ids) for change in changes]
    if applied_ids == earlier_ids and not batch.has_changes():
        # Keeps the cursor, so the phones' next pull is still an empty one.
        transaction.set_rollback(True)
        return outcomes

    batch.write_changes()
    AppliedChange.objects.bulk_create(
        AppliedChange(user_id=user.id, change_id=change_id, applied_at=household.synced_at)
        for change_id in applied_ids - earlier_ids
    )
    recompute_conflicts(
        household=household, affected=batch.affected_dates, state_requests=batch.state_requests
    )
    broadcast_change(household_id=household.id)
    return outcomes


def _apply_change(batch: Batch, change: Change, applied_ids: set[UUID]) -> Outcome:
    if change.id in applied_ids:
        return AcceptedStatus.APPLIED
    # Otherwise a phone whose clock is fast would win against every edit until that time.
    change.payload["updated_at"] = min(change.payload["updated_at"], batch.household.synced_at)
    try:
        status = ENTITY_BY_NAME[change.entity].apply_change(batch, change)
    except ChangeRejectedError as error:
        return error
    if status == AcceptedStatus.APPLIED:
        applied_ids.add(change.id)
    return status


def _build_result(data: Any, outcome: Outcome) -> dict[str, str]:
    given_id = data.get("id") if isinstance(data, dict) else None
    change_id = given_id if isinstance(given_id, str) else ""
    if isinstance(outcome, ChangeRejectedError):
        code, message = outcome.code.value, str(outcome)
        return {"id": change_id, "status": "rejected", "code": code, "message": message}
    return {"id": change_id, "status": outcome.value}

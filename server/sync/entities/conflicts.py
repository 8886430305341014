from conflicts.detection.intervals import Interval
from conflicts.detection.local_time import DateRange, to_instant
from conflicts.identity import build_conflict_id, build_fingerprint
from conflicts.serializers import ConflictSerializer
from conflicts.services import StateRequest
from sync.batch import Batch
from sync.change import AcceptedStatus, Change, ChangeRejectedError, RejectionCode
from sync.entities.base import Entity


class ConflictEntity(Entity):
    """Never superseded: recomputing the conflict's date decides whether the state holds."""

    name = "conflict"
    serializer_class = ConflictSerializer

    def apply_change(self, batch: Batch, change: Change) -> AcceptedStatus:
        payload = change.payload
        day = payload["date"]
        fingerprint = build_fingerprint(payload["type"], day, map(str, payload["ref_ids"]))
        if payload["id"] != build_conflict_id(batch.household.id, fingerprint):
            message = "payload.id: Must be uuid5(namespace = householdId, name = fingerprint)."
            raise ChangeRejectedError(RejectionCode.INVALID, message)
        intervals = sorted(
            Interval(to_instant(interval["start"]), to_instant(interval["end"]))
            for interval in payload["intervals"]
        )
        batch.state_requests.append(StateRequest(payload["id"], intervals, payload["state"]))
        batch.affected_dates.ranges.add(DateRange(day, day))
        return AcceptedStatus.APPLIED

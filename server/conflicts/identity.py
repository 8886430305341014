"""A conflict's identity, which a phone derives in the same way to acknowledge it offline."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID, uuid5


def build_fingerprint(conflict_type: str, day: date, ref_ids: Iterable[str]) -> str:
    return f"{conflict_type}|{day.isoformat()}|{','.join(sorted(ref_ids))}"


def build_conflict_id(household_id: UUID, fingerprint: str) -> UUID:
    return uuid5(household_id, fingerprint)

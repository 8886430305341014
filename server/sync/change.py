"""A validated change and its possible outcomes."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models


@dataclass(slots=True)
class Change:
    id: UUID
    entity: str
    op: str
    # Keyed by the names of the model's fields.
    payload: dict[str, Any]
    base_excluded_dates: list[str] | None = None


class AcceptedStatus(models.TextChoices):
    APPLIED = "applied"
    SUPERSEDED = "superseded"


class RejectionCode(models.TextChoices):
    INVALID = "invalid"
    FORBIDDEN = "forbidden"
    UNKNOWN_REFERENCE = "unknown_reference"
    LIMIT_EXCEEDED = "limit_exceeded"
    NO_HOUSEHOLD = "no_household"


class ChangeRejectedError(Exception):
    """Rejects one change. It is raised before that change writes anything to its batch."""

    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code

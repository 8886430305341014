from django.db import models

from accounts.models import User


class AppliedChange(models.Model):
    """The id of a change that was applied, kept so that a retry of it writes nothing."""

    pk = models.CompositePrimaryKey("user_id", "change_id")
    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    change_id = models.UUIDField()
    applied_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Change {self.change_id} by user {self.user_id}"

from collections.abc import Iterable

from households.models import SyncedRow


def upsert_rows(model: type[SyncedRow], rows: Iterable[SyncedRow]) -> None:
    """Insert `rows` or overwrite the rows with their ids, whichever household holds those."""
    model._default_manager.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )

"""Deletes uploads that were never used, such as the photo of an abandoned form."""

from datetime import timedelta

from sqlalchemy import ColumnElement, column, exists, inspect, table
from sqlalchemy.orm import Session

from eavelight.core.clock import get_now
from eavelight.media.models import Media
from eavelight.media.service import delete_media

# Longer than idempotency.KEY_LIFETIME, so that a replayed upload still finds its row.
UNATTACHED_MEDIA_LIFETIME = timedelta(days=30)


def list_reference_conditions(session: Session) -> list[ColumnElement[bool]]:
    """Return one condition per foreign key to `media`, true for the rows that it refers to.

    The keys come from the database's catalog, so a new table is covered without a change here.
    """
    conditions: list[ColumnElement[bool]] = []
    for (_, table_name), keys in inspect(session.connection()).get_multi_foreign_keys().items():
        for key in keys:
            if key["referred_table"] == Media.__tablename__:
                column_name = key["constrained_columns"][key["referred_columns"].index("id")]
                referring_table = table(table_name, column(column_name))
                conditions.append(exists().where(referring_table.c[column_name] == Media.id))
    return conditions


def purge_unattached_media(session: Session) -> None:
    # A photo that was removed from a property keeps its client_id, and goes with that client.
    delete_media(
        session,
        Media.created_at < get_now() - UNATTACHED_MEDIA_LIFETIME,
        Media.owner_id.is_(None),
        Media.client_id.is_(None),
        *(~is_referenced for is_referenced in list_reference_conditions(session)),
    )

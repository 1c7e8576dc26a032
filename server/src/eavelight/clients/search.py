"""Client search through the trigram index.

Under row-level security PostgreSQL cannot use an index for LIKE, because LIKE is not leakproof.
The SECURITY DEFINER function `search_client_ids` can. It reads the company from the transaction's
setting and returns only ids, whose rows are then loaded under row-level security as usual.
"""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY

from eavelight.clients.models import Client
from eavelight.clients.schemas import ClientQuery
from eavelight.core.pagination import decode_cursor
from eavelight.core.search import match_search, parse_search

SORT_KEY = (Client.sort_name, Client.id)
TRIGRAM_LENGTH = 3


def create_contains_pattern(text: str) -> str:
    escaped_text = re.sub(r"([\\%_])", r"\\\1", text)
    return f"%{escaped_text}%"


def select_client_ids(
    words: Sequence[str],
    limit: int | None,
    phone_digits: str = "",
    status: str | None = None,
    after: Sequence[Any] = (None, None),
) -> Select[Any]:
    """Select the first ids, by SORT_KEY, of the clients that have all `words` or `phone_digits`."""
    sort_name, client_id = after
    client_ids = func.search_client_ids(
        cast([create_contains_pattern(word) for word in words], ARRAY(Text)),
        cast(create_contains_pattern(phone_digits) if phone_digits else None, Text),
        cast(status, Text),
        cast(sort_name, Text),
        cast(client_id, Uuid),
        cast(limit, Integer),
    )
    return select(client_ids.column_valued())


def match_search_page(query: ClientQuery) -> ColumnElement[bool]:
    """Match the search results on the page of `query`, plus one that signals a next page."""
    words, phone_digits = parse_search(query.search)
    if not words:
        return true()
    status = None if query.status == "all" else query.status
    after = decode_cursor(query.cursor, SORT_KEY) if query.cursor else (None, None)
    return Client.id.in_(select_client_ids(words, query.limit + 1, phone_digits, status, after))


def match_client_search(client_id: SQLColumnExpression[UUID], search: str) -> ColumnElement[bool]:
    """Match the rows of another table whose `client_id` is that of a client found by `search`."""
    words, phone_digits = parse_search(search)
    if any(len(word) >= TRIGRAM_LENGTH for word in words):
        return client_id.in_(select_client_ids(words, None, phone_digits))
    # Shorter words match so many clients that a scan in the list's order fills its page sooner.
    return client_id.in_(select(Client.id).where(match_search(Client.search_text, search)))

"""Client search through the trigram index.

Under row-level security PostgreSQL cannot use an index for LIKE, because LIKE is not leakproof.
The SECURITY DEFINER function `search_client_ids` can. It reads the company from the transaction's
setting and returns only ids, whose rows are then loaded under row-level security as usual.
"""

import re

from sqlalchemy import ColumnElement, Integer, Text, Uuid, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from eavelight.clients.models import Client
from eavelight.clients.schemas import ClientQuery
from eavelight.core.pagination import decode_cursor
from eavelight.core.search import parse_search

SORT_KEY = (Client.sort_name, Client.id)


def create_contains_pattern(text: str) -> str:
    escaped_text = re.sub(r"([\\%_])", r"\\\1", text)
    return f"%{escaped_text}%"


def match_search_page(query: ClientQuery) -> ColumnElement[bool]:
    """Match the search results on the page of `query`, plus one that signals a next page."""
    words, phone_digits = parse_search(query.search)
    if not words:
        return true()
    sort_name, client_id = decode_cursor(query.cursor, SORT_KEY) if query.cursor else (None, None)
    client_ids = func.search_client_ids(
        cast([create_contains_pattern(word) for word in words], ARRAY(Text)),
        cast(create_contains_pattern(phone_digits) if phone_digits else None, Text),
        cast(None if query.status == "all" else query.status, Text),
        cast(sort_name, Text),
        cast(client_id, Uuid),
        cast(query.limit + 1, Integer),
    )
    return Client.id.in_(select(client_ids.column_valued()))

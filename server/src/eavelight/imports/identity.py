"""Decides whether two descriptions are the same client. A name alone is not enough."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.clients.models import Client, Property
from eavelight.core.search import normalize_phone, split_words
from eavelight.imports.drafts import ClientDraft

# The kind of evidence, followed by its values.
IdentityKey = tuple[str, ...]

ABBREVIATIONS = {
    "street": "st",
    "avenue": "ave",
    "road": "rd",
    "drive": "dr",
    "lane": "ln",
    "court": "ct",
    "boulevard": "blvd",
    "circle": "cir",
    "place": "pl",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
}
# The house number and two words, such as "12 n elm".
STREET_WORD_COUNT = 3


def split_key_words(text: str) -> list[str]:
    """Text without a word, such as "???", is its own key."""
    return split_words(text) or [text]


def get_address_key(address: str) -> tuple[str, ...]:
    return tuple(ABBREVIATIONS.get(word, word) for word in split_key_words(address))


def get_name_key(name: str) -> IdentityKey:
    """Word order is ignored, so "Lee, Ann" is "Ann Lee"."""
    return ("name", *sorted(split_key_words(name)))


def list_named_keys(name: str, phones: list[str], addresses: list[str]) -> list[IdentityKey]:
    name_key = get_name_key(name)
    return [
        *(("name and phone", normalize_phone(phone), *name_key) for phone in phones),
        *(
            ("name and address", *get_address_key(address)[:STREET_WORD_COUNT], *name_key)
            for address in addresses
        ),
    ]


def list_draft_keys(draft: ClientDraft) -> list[IdentityKey]:
    addresses = [property_.address for property_ in draft.properties]
    if not (draft.emails or draft.phones or addresses):
        return [get_name_key(draft.name)]
    return list_named_keys(draft.name, draft.phones, addresses)


def list_row_keys(draft: ClientDraft) -> list[IdentityKey]:
    """Return the keys that rows of one file share if they describe one client."""
    if draft.source_id:
        return [("id", draft.source_id, *get_name_key(draft.name))]
    # An email needs a common word in the names, since a list may give many clients one address.
    words = split_key_words(draft.name)
    email_keys = [("email", email, word) for email in draft.emails for word in words]
    return [*email_keys, *list_draft_keys(draft)]


def iterate_saved_keys(session: Session) -> Iterator[tuple[IdentityKey, str]]:
    addresses = defaultdict(list)
    for client_id, address in session.execute(select(Property.client_id, Property.address)):
        addresses[client_id].append(address)
    clients = session.execute(select(Client.id, Client.name, Client.email, Client.phone))
    for client_id, name, email, phone in clients:
        keys = list_named_keys(name, [phone] if phone else [], addresses[client_id])
        keys.append(get_name_key(name))
        if email:
            keys.append(("email", email))
        yield from ((key, name) for key in keys)


@dataclass(frozen=True)
class SavedClients:
    """The company's clients, indexed for duplicate checks."""

    names_by_key: dict[IdentityKey, str]

    def describe_duplicate(self, draft: ClientDraft) -> str | None:
        """Return a message for users if `draft` is a client already."""
        for key in [*(("email", email) for email in draft.emails), *list_draft_keys(draft)]:
            if name := self.names_by_key.get(key):
                subject = "Already a client" if name == draft.name else f"Already here as {name}"
                return f"{subject}, with the same {key[0]}."
        return None


def load_saved_clients(session: Session) -> SavedClients:
    return SavedClients(dict(iterate_saved_keys(session)))

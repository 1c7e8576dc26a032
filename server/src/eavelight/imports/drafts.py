"""A client as a file describes it, before it is saved."""

from pydantic import Field

from eavelight.core.schemas import Schema


class PropertyDraft(Schema):
    address: str
    lat: float | None = None
    lng: float | None = None
    bin_numbers: list[str] | None = None
    last_season_price: int | None = None


class ClientDraft(Schema):
    name: str
    # The client's id in the program that wrote the file.
    source_id: str = ""
    # The first of each becomes the client's; the others go into the notes.
    emails: list[str] = Field(default_factory=list)
    phones: list[str] = Field(default_factory=list)
    notes: list[str] = Field(default_factory=list)
    is_inactive: bool = False
    properties: list[PropertyDraft] = Field(default_factory=list)

    def build_notes(self) -> str:
        other_contacts = [
            f"{label}: {', '.join(values[1:])}"
            for label, values in (("Other emails", self.emails), ("Other phones", self.phones))
            if values[1:]
        ]
        return "\n".join([*self.notes, *other_contacts])

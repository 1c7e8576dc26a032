from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.clients.property_service import create_property
from eavelight.clients.schemas import ClientCreate, ClientUpdate, PropertyCreate
from eavelight.clients.service import create_client, update_client
from eavelight.core.errors import InvalidFieldError
from eavelight.core.records import lock_record, reload_record
from eavelight.opportunities.models import Opportunity
from eavelight.opportunities.service import create_opportunity
from eavelight.pipeline.duplicates import get_street_key
from eavelight.pipeline.schemas import LeadCreate


def resolve_client(session: Session, body: LeadCreate) -> Client:
    """Create the lead's client, or reactivate the named one and fill in missing contact details."""
    if body.client_id is None:
        new_client = ClientCreate(name=body.name, phone=body.phone, email=body.email)
        return create_client(session, new_client)
    client = lock_record(session, Client, body.client_id)
    changes = ClientUpdate(
        status=ClientStatus.ACTIVE,
        phone=client.phone or body.phone,
        email=client.email or body.email,
    )
    return update_client(session, client.id, changes)


def resolve_property(session: Session, client: Client, address: str | None) -> Property | None:
    if address is None:
        return client.properties[0] if len(client.properties) == 1 else None
    street_key = get_street_key(address) or address
    for property_ in client.properties:
        if (get_street_key(property_.address) or property_.address) == street_key:
            return property_
    return create_property(session, PropertyCreate(client_id=client.id, address=address))


def create_lead(session: Session, body: LeadCreate, user_id: UUID) -> Opportunity:
    if not (body.phone or body.email):
        raise InvalidFieldError("phone", "Enter a phone number or an email address")
    client = resolve_client(session, body)
    property_ = resolve_property(session, client, body.address)
    property_id = property_.id if property_ else None
    opportunity = create_opportunity(session, client.id, property_id, user_id)
    opportunity.lead_source = body.lead_source
    return reload_record(session, opportunity)

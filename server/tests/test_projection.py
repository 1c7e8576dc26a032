from uuid import UUID

import pytest
from sqlalchemy import text

from eavelight.clients.models import Property
from eavelight.clients.service import CLIENT_PROJECTION
from eavelight.core.projection import Projection, compile_sql
from eavelight.invoices.queries import INVOICE_PROJECTION
from eavelight.jobs.service import JOB_PROJECTION
from eavelight.opportunities.service import OPPORTUNITY_DETAIL_PROJECTION
from eavelight.proposals.schemas import PropertyPictureOut
from tests.support.company import SampleCompany
from tests.support.designs import create_design
from tests.support.records import create_approved_estimate, create_property, upload_photo


@pytest.fixture(scope="module")
def owner(http, runtime):
    return SampleCompany(http, runtime)


@pytest.fixture(scope="module")
def ids(owner):
    property_ = create_property(owner.admin, lat=41.123456789, lng=-87.6)
    create_design(owner.admin, property_)
    create_property(owner.admin, clientId=property_["clientId"], address='2 "Quoted" St \\ 100%')
    site = {"clientId": property_["clientId"], "propertyId": property_["id"]}
    estimate = create_approved_estimate(owner, **site, taxRate=7.1255)
    return {
        CLIENT_PROJECTION: estimate["clientId"],
        INVOICE_PROJECTION: owner.admin.post(f"/estimates/{estimate['id']}/invoice")["id"],
        JOB_PROJECTION: estimate["jobs"][0]["id"],
        OPPORTUNITY_DETAIL_PROJECTION: estimate["opportunityId"],
    }


@pytest.mark.parametrize(
    "projection",
    [CLIENT_PROJECTION, INVOICE_PROJECTION, JOB_PROJECTION, OPPORTUNITY_DETAIL_PROJECTION],
    ids=lambda projection: projection.schema.__name__,
)
def test_projection_loads_the_same_values_as_the_orm(owner, ids, projection):
    record_id = UUID(ids[projection])
    with owner.runtime.begin(owner.id) as session:
        expected = projection.schema.model_validate(session.get(projection.model, record_id))

        assert projection.load(session, record_id) == expected


def test_projection_rejects_a_field_that_reads_another_attribute():
    with pytest.raises(TypeError, match="cover_photo"):
        Projection(Property, PropertyPictureOut).statement  # noqa: B018


def test_media_response_omits_the_signing_secret(admin):
    property_ = create_property(admin, photoKeys=[upload_photo(admin)["key"]])

    photo = admin.get(f"/properties/{property_['id']}")["coverPhoto"]

    assert set(photo) == {"key", "kind", "width", "height", "url", "thumbnailUrl"}


def test_cover_photo_is_looked_up_through_an_index(owner):
    with owner.runtime.begin(owner.id) as session:
        session.execute(text("SET LOCAL enable_seqscan = off"))
        plan = session.scalars(text(f"EXPLAIN {compile_sql(CLIENT_PROJECTION.statement)}")).all()

    assert any("Index Cond" in line and "mockup_id" in line for line in plan)

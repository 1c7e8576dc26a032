from uuid import uuid4

import pytest
from sqlalchemy import select, text

from eavelight.accounts.sessions import SESSION_QUERY, decode_session_token
from eavelight.clients.models import Client
from tests.support.records import create_client


def get_session_id(company):
    return decode_session_token(company.runtime.settings, company.admin.token).session_id


def test_repeated_query_leaves_no_plan_for_another_company_to_reuse(company, runtime):
    with runtime.begin(company.id) as session:
        for _ in range(20):
            session.execute(select(Client.id))

        assert session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) == 0


@pytest.mark.parametrize("is_found", [True, False])
def test_opening_query_scopes_the_rest_of_the_transaction(company, other_company, is_found):
    client = create_client(company.admin)
    create_client(other_company.admin)
    session_id = get_session_id(company) if is_found else uuid4()

    with company.runtime.begin(company.id) as session:
        SESSION_QUERY.find_record(session, session_id=session_id)

        assert [str(id_) for id_ in session.scalars(select(Client.id))] == [client["id"]]


def test_opening_query_finds_no_record_of_another_company(company, other_company):
    with company.runtime.begin(company.id) as session:
        assert SESSION_QUERY.find_record(session, session_id=get_session_id(other_company)) is None

from sqlalchemy import select, text

from eavelight.clients.models import Client


def test_repeated_query_leaves_no_plan_for_another_company_to_reuse(company, runtime):
    with runtime.begin(company.id) as session:
        for _ in range(20):
            session.execute(select(Client.id))

        assert session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) == 0

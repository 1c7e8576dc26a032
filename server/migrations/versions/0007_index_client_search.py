"""Index client search. See eavelight/clients/search.py."""

from alembic import op

from eavelight.core.database import APPLICATION_ROLE
from eavelight.core.models import CURRENT_COMPANY_ID_SQL

revision = "0007"
down_revision = "0006"

# The statement is dynamic because a GIN index serves a conjunction of LIKEs, but not LIKE ALL.
#
# It has two branches, since the planner cannot estimate where in the name order the matches are.
# Fewer than candidate_limit matches come from the trigram index and are sorted. More than that are
# dense enough for a scan in name order to fill a page early.
CREATE_FUNCTION = f"""
CREATE FUNCTION search_client_ids(
    word_patterns text[],
    phone_pattern text,
    client_status text,
    after_sort_name text,
    after_id uuid,
    row_limit integer
) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 50
SET search_path = pg_catalog, pg_temp
SET max_parallel_workers_per_gather = 0
AS $function$
DECLARE
    current_company_id CONSTANT uuid := {CURRENT_COMPANY_ID_SQL};
    candidate_limit CONSTANT integer := 2000;
    has_all_words CONSTANT text := (
        SELECT string_agg('search_text LIKE ' || quote_literal(pattern), ' AND ')
        FROM unnest(word_patterns) AS pattern
    );
BEGIN
    RETURN QUERY EXECUTE $query$
        WITH matches AS NOT MATERIALIZED (
            SELECT id, sort_name FROM public.clients
            WHERE company_id = $1
                AND (($query$ || has_all_words || $query$) OR search_text LIKE $2)
                AND ($3 IS NULL OR status = $3)
                AND ($4 IS NULL OR (sort_name, id) > ($4, $5))
        ),
        candidates AS MATERIALIZED (SELECT id, sort_name FROM matches LIMIT $7),
        density AS (SELECT count(*) = $7 AS is_dense FROM candidates)
        (SELECT id FROM candidates WHERE NOT (SELECT is_dense FROM density)
            ORDER BY sort_name, id LIMIT $6)
        UNION ALL
        (SELECT id FROM matches WHERE (SELECT is_dense FROM density)
            ORDER BY sort_name, id LIMIT $6)
    $query$ USING current_company_id, phone_pattern, client_status, after_sort_name, after_id,
        row_limit, candidate_limit;
END
$function$
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_clients_search_text"),
        "clients",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.execute(CREATE_FUNCTION)
    op.execute("REVOKE EXECUTE ON FUNCTION search_client_ids FROM PUBLIC")
    op.execute(f"GRANT EXECUTE ON FUNCTION search_client_ids TO {APPLICATION_ROLE}")

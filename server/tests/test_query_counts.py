"""No read of the API benchmark runs more queries for more rows."""

from dataclasses import replace

from httpx2 import URL

from benchmarks.api_data import GeneratedCompany, generate_company
from benchmarks.api_reads import list_reads
from tests.support.queries import count_statements


def count_read_queries(http, runtime, client_count):
    company = GeneratedCompany(http, runtime, generate_company(runtime.engine, client_count))
    counts = {}
    for read in list_reads(company):
        # With the default limit, a page would have as many rows in both companies.
        url = str(URL(read.path).copy_set_param("limit", 200))
        counts[read.template] = count_statements(runtime.engine, replace(read, path=url).send)
    return counts


def test_query_counts_do_not_grow_with_the_company(http, runtime):
    small_counts, large_counts = (count_read_queries(http, runtime, count) for count in (60, 180))

    growth = {
        path: (small_counts[path], count)
        for path, count in large_counts.items()
        if count > small_counts[path]
    }
    assert growth == {}

import csv
import io

from tests.support.imports import import_file
from tests.support.records import create_client

CLIENTS = [
    {"name": "=1+1", "phone": "+1 555 010 0101", "notes": '@Gate, "side"\n- left', "address": "-"},
    {"name": "Nguyễn Thị Hương", "email": "h@example.com", "status": "inactive"},
    {"name": "Total", "notes": "'=quoted"},
    {"name": "John Smith", "email": "office@example.com", "phone": "555-010-0101 x12"},
    {"name": "John Smith", "email": "office@example.com", "notes": '="07601"'},
]
PROPERTIES = """Name,Phone,Address,Lat,Lng,Bin,Price
Ann Lee,555-0101,"1 Elm St, Hoboken, NJ 07030",40.744,-74.0324,"007, B-2","$1,200.50"
Ann Lee,555-0101,9 Oak Ave,,,,0
"""


def export_clients(api):
    return api.send("GET", "/exports/clients.csv").content


def read_rows(content):
    """Return the rows without their ids, which differ between companies."""
    rows = csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=""))
    return [row[:-1] for row in rows]


def describe_clients(api):
    fields = ("name", "email", "phone", "status", "notes")
    return sorted(
        repr([client[field] for field in fields] + [p["address"] for p in client["properties"]])
        for client in api.list("/clients", status="all")
    )


def test_export_has_a_row_for_each_property(admin):
    import_file(admin, PROPERTIES)

    assert [row[4:9] for row in read_rows(export_clients(admin))[1:]] == [
        ["1 Elm St, Hoboken, NJ 07030", "40.744", "-74.0324", "007; B-2", "1200.50"],
        ["9 Oak Ave", "", "", "", "0.00"],
    ]


def test_exported_name_is_not_a_formula(admin):
    create_client(admin, name="=1+1")

    assert read_rows(export_clients(admin))[1][0] == "'=1+1"


def test_exported_clients_import_back_unchanged(admin, other_company):
    for client in CLIENTS:
        admin.post("/clients", client)

    import_file(other_company.admin, export_clients(admin))

    assert describe_clients(other_company.admin) == describe_clients(admin)


def test_exported_properties_import_back_unchanged(admin, other_company):
    import_file(admin, PROPERTIES)

    import_file(other_company.admin, export_clients(admin))

    assert read_rows(export_clients(other_company.admin)) == read_rows(export_clients(admin))


def test_export_adds_nothing_to_its_own_company(admin):
    for client in CLIENTS:
        admin.post("/clients", client)

    counts = import_file(admin, export_clients(admin))["counts"]

    assert (counts["new"], counts["duplicate"]) == (0, len(CLIENTS))

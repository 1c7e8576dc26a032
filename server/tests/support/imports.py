import csv
import io
from pathlib import Path

from openpyxl import Workbook

from eavelight.imports.analysis import analyze_file
from eavelight.imports.file_checks import check_file
from eavelight.imports.identity import SavedClients

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "test-data" / "imports"


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def send_file(api, content, **options):
    files = {"file": ("clients.csv", encode_content(content))}
    return api.send("POST", "/imports/clients", files=files, **options)


def preview_file(api, content):
    response = send_file(api, content)
    assert response.status_code == 202, response.text
    return api.get(response.headers["Location"])


def commit_import(api, client_import):
    api.post(f"/imports/{client_import['id']}/commit")
    return api.get(f"/imports/{client_import['id']}")


def import_file(api, content):
    return commit_import(api, preview_file(api, content))


def analyze_content(content, corrections=None):
    """Analyze a file for a company without clients. It needs no database."""
    content = encode_content(content)
    check_file(content)
    return analyze_file(content, corrections or {}, SavedClients({}), lambda fraction: None)


def list_drafts(content):
    return [entry.draft for entry in analyze_content(content).entries if entry.draft]


def read_sample_rows(name):
    with (SAMPLE_DIRECTORY / name).open(encoding="utf-8-sig", newline="") as file:
        return list(csv.reader(file))


def encode_rows(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def encode_workbook(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()

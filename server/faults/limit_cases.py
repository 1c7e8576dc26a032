"""Requests at and just over each limit. A case prepares its input and returns the timed part."""

import io
import json
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial

from PIL import Image

from dev.demo.properties import HOUSES_DIRECTORY, get_house_file_name
from eavelight.core.body_limit import BYTES_PER_MEGABYTE
from faults.client import SignedInCompany
from faults.stack import CONNECTION_ERRORS
from tests.support.api import run_concurrently
from tests.support.records import (
    create_client,
    create_estimate,
    create_invoice,
    create_item,
    create_property,
    encode_photo,
    send_approval,
    send_estimate,
    upload_photo,
)
from tests.support.videos import encode_video
from tests.support.waiting import wait_until

# Room for the multipart headers, which count towards a video's limit.
ENVELOPE_BYTES = 1024
BACKGROUND_TIMEOUT_SECONDS = 120

# Sends the request and returns its HTTP status, or the final status of its background work.
Send = Callable[[], int | str]


@dataclass(frozen=True)
class LimitCase:
    name: str
    expected_status: int | str
    prepare: Callable[[SignedInCompany], Send]


def prepare_json(content: str, company: SignedInCompany, path: str = "/clients") -> Send:
    headers = {"Content-Type": "application/json"}
    return lambda: company.admin.send("POST", path, content=content, headers=headers).status_code


def prepare_upload(create_content: Callable[[], bytes], company, client_count: int = 1) -> Send:
    files = {"file": ("upload", create_content())}

    def upload() -> int:
        return company.admin.send("POST", "/media", files=files).status_code

    return lambda: max(run_concurrently(client_count, upload))


def pad_photo(byte_count: int) -> bytes:
    return encode_photo((4000, 3000)).ljust(byte_count, b"\0")


@cache
def encode_large_photo(image_format: str, mode: str, height: int = 10_000, **options) -> bytes:
    buffer = io.BytesIO()
    Image.new(mode, (11_000, height)).save(buffer, image_format, **options)
    return buffer.getvalue()


def create_items(count: int) -> list[dict]:
    return [create_item(description=f"Item {index} " + "lights " * 25) for index in range(count)]


def prepare_estimate(item_count: int, company: SignedInCompany) -> Send:
    body = {"clientId": create_client(company.admin)["id"], "items": create_items(item_count)}
    return prepare_json(json.dumps(body), company, "/estimates")


def prepare_pdf(company: SignedInCompany) -> Send:
    invoice = create_invoice(company.admin, items=create_items(500))
    return lambda: company.admin.send("GET", f"/invoices/{invoice['id']}/pdf").status_code


def create_zigzag(point_count: int) -> list[list[float]]:
    """Return a line that crosses the whole photo between each pair of points."""
    return [[index % 2 * 1500, index / point_count * 1000] for index in range(point_count)]


def upload_house(company: SignedInCompany) -> str:
    content = (HOUSES_DIRECTORY / get_house_file_name(1)).read_bytes()
    return upload_photo(company.admin, content)["key"]


def prepare_measurement(point_count: int, company: SignedInCompany) -> Send:
    body = {
        "propertyId": create_property(company.admin)["id"],
        "photoKey": upload_house(company),
        "references": [{"points": [[0, 0], [1500, 0]], "feet": 1}],
        "lines": [{"points": create_zigzag(point_count)}],
    }
    return prepare_json(json.dumps(body), company, "/measurements")


def prepare_signature(point_count: int, company: SignedInCompany) -> Send:
    estimate = create_estimate(company.admin)
    portal = send_estimate(company, estimate)
    signature = {"name": "Sample Homeowner", "strokes": [create_zigzag(point_count)]}
    return lambda: send_approval(portal, estimate, signature=signature).status_code


def run_in_background(company: SignedInCompany, path: str, body=None, **options) -> int | str:
    response = company.admin.send("POST", path, body, **options)
    if response.status_code != 202:
        return response.status_code

    def get_status() -> str:
        return company.admin.get(response.headers["Location"])["status"]

    wait_until(lambda: get_status() != "pending", CONNECTION_ERRORS, BACKGROUND_TIMEOUT_SECONDS)
    return get_status()


def prepare_render(point_count: int, company: SignedInCompany) -> Send:
    body = {"photoKey": upload_house(company), "lines": [{"points": create_zigzag(point_count)}]}
    return partial(run_in_background, company, "/designs/generate", body)


def encode_client_list(row_count: int) -> bytes:
    """50,000 rows take just under 20 MB."""
    rows = (
        f"Client {index},client{index}@example.com,{index} Sample St,{'Likes warm white. ' * 19}\n"
        for index in range(row_count)
    )
    return f"Name,Email,Address,Notes\n{''.join(rows)}".encode()


def prepare_import(create_content: Callable[[], bytes], company: SignedInCompany) -> Send:
    files = {"file": ("clients.csv", create_content())}
    return partial(run_in_background, company, "/imports/clients", files=files)


def create_json_case(name: str, expected_status: int, content: str, **options) -> LimitCase:
    return LimitCase(name, expected_status, partial(prepare_json, content, **options))


def create_upload_case(name: str, expected_status: int, create_content, **options) -> LimitCase:
    return LimitCase(name, expected_status, partial(prepare_upload, create_content, **options))


CLIENT_JSON = '{"name": "Sample"}'
PHOTO_BYTES = 30 * BYTES_PER_MEGABYTE
IMPORT_BYTES = 20 * BYTES_PER_MEGABYTE
VIDEO_BYTES = 200 * BYTES_PER_MEGABYTE

CASES = [
    create_json_case("JSON, 1 MB", 201, CLIENT_JSON.ljust(BYTES_PER_MEGABYTE)),
    create_json_case("JSON, over 1 MB", 413, CLIENT_JSON.ljust(BYTES_PER_MEGABYTE + 1)),
    create_json_case("JSON, 1 MB of nesting", 400, "[" * BYTES_PER_MEGABYTE),
    create_json_case(
        "JSON, 1 MB of bad values",
        422,
        json.dumps({"lines": [{}] * 250_000}),
        path="/measurements",
    ),
    create_upload_case("Photo, 30 MB", 201, lambda: pad_photo(PHOTO_BYTES)),
    create_upload_case("Photo, over 30 MB", 413, lambda: pad_photo(PHOTO_BYTES + 1)),
    create_upload_case("JPEG, 110 MP", 201, lambda: encode_large_photo("JPEG", "RGB")),
    create_upload_case(
        "Progressive JPEG, 110 MP",
        201,
        lambda: encode_large_photo("JPEG", "RGB", progressive=True, subsampling=0),
    ),
    create_upload_case("PNG with alpha, 110 MP", 201, lambda: encode_large_photo("PNG", "RGBA")),
    create_upload_case(
        "PNG with alpha, 110 MP, 4 at once",
        201,
        lambda: encode_large_photo("PNG", "RGBA"),
        client_count=4,
    ),
    create_upload_case("WebP, 50 MP", 201, lambda: encode_large_photo("WEBP", "RGB", 4_545)),
    create_upload_case("WebP, over 50 MP", 422, lambda: encode_large_photo("WEBP", "RGB", 4_546)),
    create_upload_case("PNG, over 110 MP", 422, lambda: encode_large_photo("PNG", "1", 10_001)),
    create_upload_case(
        "Video, 200 MB", 201, lambda: encode_video(data_byte_count=VIDEO_BYTES - ENVELOPE_BYTES)
    ),
    create_upload_case(
        "Video, over 200 MB", 413, lambda: encode_video(data_byte_count=VIDEO_BYTES)
    ),
    LimitCase(
        "Import, 50,000 rows in 19 MB",
        "ready",
        partial(prepare_import, lambda: encode_client_list(50_000)),
    ),
    LimitCase(
        "Import, 50,001 rows", 422, partial(prepare_import, lambda: encode_client_list(50_001))
    ),
    LimitCase(
        "Import, over 20 MB", 413, partial(prepare_import, lambda: b"x" * (IMPORT_BYTES + 1))
    ),
    LimitCase("Estimate, 500 items", 201, partial(prepare_estimate, 500)),
    LimitCase("Estimate, 501 items", 422, partial(prepare_estimate, 501)),
    LimitCase("Invoice PDF, 500 items", 200, prepare_pdf),
    LimitCase("Measurement, 5,000 points", 201, partial(prepare_measurement, 5_000)),
    LimitCase("Measurement, 5,001 points", 422, partial(prepare_measurement, 5_001)),
    LimitCase("Signature, 5,000 points", 200, partial(prepare_signature, 5_000)),
    LimitCase("Signature, 5,001 points", 422, partial(prepare_signature, 5_001)),
    LimitCase("Mockup, 5,000 points", "ready", partial(prepare_render, 5_000)),
    LimitCase("Mockup, 5,001 points", 422, partial(prepare_render, 5_001)),
]

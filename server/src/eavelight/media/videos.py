"""Reads and edits the container of an uploaded MP4 or QuickTime video (ISO/IEC 14496-12)."""

import os
import struct
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import IO

from eavelight.core.errors import InvalidFieldError

# HEIC and AVIF photos use the same container, with other major brands.
MP4_BRAND_PREFIXES = (b"iso", b"mp4", b"avc", b"M4V", b"3gp", b"MSNV", b"XAVC")
QUICKTIME_BRAND = b"qt  "
MAX_SIBLING_BOX_COUNT = 10_000
# A track header ends with a 3x3 matrix and the width and height, in 16.16 fixed point.
TRACK_GEOMETRY = struct.Struct(">i32xII")
# Android writes the GPS position in "udta", and iOS in "meta".
METADATA_BOX_NAMES = (b"udta", b"meta")
DAMAGED_MESSAGE = "This video is damaged. Choose another one."


@dataclass(frozen=True)
class VideoFormat:
    content_type: str
    width: int
    height: int


@dataclass(frozen=True)
class Box:
    name: bytes
    start_offset: int
    content_offset: int
    end_offset: int


def detect_video_content_type(file: IO[bytes]) -> str | None:
    header = file.read(12)
    file.seek(0)
    box_name, major_brand = header[4:8], header[8:12]
    if box_name != b"ftyp":
        return None
    if major_brand == QUICKTIME_BRAND:
        return "video/quicktime"
    return "video/mp4" if major_brand.startswith(MP4_BRAND_PREFIXES) else None


def iterate_child_boxes(file: IO[bytes], parent: Box) -> Iterator[Box]:
    offset = parent.content_offset
    while offset + 8 <= parent.end_offset:
        file.seek(offset)
        size, name = struct.unpack(">I4s", file.read(8))
        if size == 1:  # A 64-bit size follows the name.
            size = int.from_bytes(file.read(8))
        elif size == 0:  # The box extends to the end of its parent.
            size = parent.end_offset - offset
        box = Box(name, offset, file.tell(), offset + size)
        if not box.content_offset <= box.end_offset <= parent.end_offset:
            raise InvalidFieldError("file", DAMAGED_MESSAGE)
        yield box
        offset = box.end_offset


def find_boxes(file: IO[bytes], parent: Box, *path: bytes) -> Iterator[Box]:
    """Yield the boxes below `parent` whose names, level by level, are `path`."""
    for box in islice(iterate_child_boxes(file, parent), MAX_SIBLING_BOX_COUNT):
        if box.name == path[0]:
            yield from find_boxes(file, box, *path[1:]) if path[1:] else [box]


def create_root_box(file: IO[bytes]) -> Box:
    return Box(b"", 0, 0, file.seek(0, os.SEEK_END))


def read_track_size(file: IO[bytes], track_header: Box) -> tuple[int, int]:
    """Return the displayed width and height, which are 0 for an audio track."""
    if track_header.end_offset - track_header.content_offset < TRACK_GEOMETRY.size:
        raise InvalidFieldError("file", DAMAGED_MESSAGE)
    file.seek(track_header.end_offset - TRACK_GEOMETRY.size)
    rotation_cosine, width, height = TRACK_GEOMETRY.unpack(file.read(TRACK_GEOMETRY.size))
    width, height = width >> 16, height >> 16
    return (height, width) if rotation_cosine == 0 else (width, height)


def read_video_format(file: IO[bytes]) -> VideoFormat | None:
    """Return None if `file` is not an MP4 or QuickTime file."""
    content_type = detect_video_content_type(file)
    if content_type is None:
        return None
    track_headers = find_boxes(file, create_root_box(file), b"moov", b"trak", b"tkhd")
    width, height = max((read_track_size(file, box) for box in track_headers), default=(0, 0))
    if width == 0 or height == 0:
        raise InvalidFieldError("file", DAMAGED_MESSAGE)
    file.seek(0)
    return VideoFormat(content_type, width, height)


def erase_metadata(file: IO[bytes]) -> None:
    """Overwrite the movie's metadata boxes with padding, which keeps every other offset valid."""
    root = create_root_box(file)
    for name in METADATA_BOX_NAMES:
        for box in find_boxes(file, root, b"moov", name):
            file.seek(box.start_offset + 4)
            file.write(b"free")
            file.seek(box.content_offset)
            file.write(bytes(box.end_offset - box.content_offset))
    file.seek(0)

"""Decoding to the working resolution, and JPEG encoding."""

from dataclasses import dataclass
from functools import cached_property
from io import BytesIO

import cv2
import numpy as np
from PIL import ExifTags, Image, ImageOps

from eavelight.imaging.arrays import BoolArray, ByteArray, Size, get_size, scale_size
from eavelight.imaging.sky import segment_sky

WORKING_LONG_EDGE_PX = 1600
MIN_WORKING_EDGE_PX = 64
STILL_JPEG_QUALITY = 90
_TRANSPOSING_ORIENTATIONS = (5, 6, 7, 8)


class UnusablePhotoError(ValueError):
    """The data is not a decodable image, or its aspect ratio is too extreme to work on."""


@dataclass(frozen=True, eq=False)
class Photo:
    """RGB pixels at the working resolution.

    Public functions take and return coordinates in pixels of the source image, whatever its size.
    """

    pixels: ByteArray
    source_size: Size

    @property
    def size(self) -> Size:
        return get_size(self.pixels)

    @cached_property
    def sky(self) -> BoolArray:
        return segment_sky(self.pixels)

    @property
    def working_px_per_source_px(self) -> float:
        return max(self.size) / max(self.source_size)


def create_photo(pixels: ByteArray, source_size: Size | None = None) -> Photo:
    """Resample RGB pixels to the working resolution. Small photos grow, so bulbs stay sharp."""
    size = get_size(pixels)
    factor = WORKING_LONG_EDGE_PX / max(size)
    working_size = scale_size(size, factor)
    if min(working_size) < MIN_WORKING_EDGE_PX:
        raise UnusablePhotoError(f"aspect ratio of size {size} is too extreme")
    interpolation = cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC
    return Photo(cv2.resize(pixels, working_size, interpolation=interpolation), source_size or size)


def decode_photo(data: bytes) -> Photo:
    """Decode an image file, upright according to its EXIF orientation."""
    try:
        with Image.open(BytesIO(data)) as image:
            width, height = image.size
            if image.getexif().get(ExifTags.Base.Orientation) in _TRANSPOSING_ORIENTATIONS:
                width, height = height, width
            # draft() makes the JPEG decoder downscale, so 48 megapixels never reach memory.
            image.draft("RGB", scale_size(image.size, WORKING_LONG_EDGE_PX / max(image.size)))
            reduced = image if image.mode == "RGB" else image.convert("RGB")
            reduced.thumbnail((2 * WORKING_LONG_EDGE_PX, 2 * WORKING_LONG_EDGE_PX))
            pixels = np.asarray(ImageOps.exif_transpose(reduced))
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise UnusablePhotoError(f"data of {len(data)} bytes is not a decodable image") from error
    return create_photo(pixels, (width, height))


def encode_jpeg(pixels: ByteArray, quality: int = STILL_JPEG_QUALITY) -> bytes:
    """Encode RGB pixels without chroma subsampling, which would dull small coloured bulbs."""
    output = BytesIO()
    Image.fromarray(pixels).save(output, "JPEG", quality=quality, subsampling=0, optimize=True)
    return output.getvalue()

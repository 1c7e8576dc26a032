"""Decodes an uploaded photo and encodes the files that are stored for it."""

import io
from contextlib import nullcontext
from dataclasses import dataclass
from threading import Lock
from typing import IO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from eavelight.core.errors import InvalidFieldError

register_heif_opener()

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"]
MAX_PIXEL_COUNT = 110_000_000
# The WebP decoder holds four copies of the picture, twice as many as the others.
MAX_WEBP_PIXEL_COUNT = 50_000_000
LARGE_PIXEL_COUNT = 13_000_000
FULL_SIZE_PX = 2560
THUMBNAIL_SIZE_PX = 480
JPEG_QUALITY = 88
TOO_MANY_PIXELS_MESSAGE = "This photo is over 110 megapixels. Choose a smaller one."

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
# The setting PILLOW_BLOCK_SIZE. glibc always returns a freed block of over 32 MB to the system,
# but can keep the default 16 MB blocks for good.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]

# Decoding takes up to 1 GB, so a process decodes one large photo at a time.
large_photo_lock = Lock()


@dataclass(frozen=True)
class GpsPosition:
    lat: float
    lng: float


@dataclass(frozen=True)
class EncodedImage:
    content_type: str
    width: int
    height: int
    full: bytes
    thumbnail: bytes


def read_gps_position(image: Image.Image) -> GpsPosition | None:
    gps = image.getexif().get_ifd(ExifTags.IFD.GPSInfo)

    def read_degrees(value_tag: int, hemisphere_tag: int) -> float:
        degrees, minutes, seconds = map(float, gps[value_tag])
        sign = -1 if gps[hemisphere_tag] in ("S", "W") else 1
        return round(sign * (degrees + minutes / 60 + seconds / 3600), 6)

    try:
        lat = read_degrees(ExifTags.GPS.GPSLatitude, ExifTags.GPS.GPSLatitudeRef)
        lng = read_degrees(ExifTags.GPS.GPSLongitude, ExifTags.GPS.GPSLongitudeRef)
    except (KeyError, TypeError, ValueError, ZeroDivisionError):
        return None
    # Phones that withhold the location write zeros or 0/0 rationals, which read as NaN.
    return GpsPosition(lat, lng) if 0 < abs(lat) <= 90 and abs(lng) <= 180 else None


def encode_image(image: Image.Image) -> EncodedImage:
    """Encode `image` and its thumbnail without metadata: PNG if it has transparency, else JPEG."""
    is_transparent = image.has_transparency_data
    image_format = "PNG" if is_transparent else "JPEG"
    # An RGB colour profile stays, so that wide-gamut photos keep their colours.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = image.convert("RGBA" if is_transparent else "RGB")
    image.info.clear()

    def encode_current_size() -> bytes:
        buffer = io.BytesIO()
        image.save(buffer, image_format, quality=JPEG_QUALITY, icc_profile=icc_profile)
        return buffer.getvalue()

    width, height = image.size
    full = encode_current_size()
    image.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX))
    return EncodedImage(Image.MIME[image_format], width, height, full, encode_current_size())


def add_thumbnail(jpeg: bytes) -> EncodedImage:
    """Pair a JPEG that the server drew with its thumbnail, without compressing it again."""
    image, thumbnail = Image.open(io.BytesIO(jpeg)), io.BytesIO()
    width, height = image.size
    image.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX), reducing_gap=1.0)
    image.save(thumbnail, "JPEG", quality=JPEG_QUALITY, subsampling=0)
    return EncodedImage(Image.MIME["JPEG"], width, height, jpeg, thumbnail.getvalue())


def decode_photo(file: IO[bytes]) -> tuple[Image.Image, GpsPosition | None]:
    """Return the photo upright and within FULL_SIZE_PX, and the position in its GPS tag."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise InvalidFieldError("file", TOO_MANY_PIXELS_MESSAGE)
        if image.format == "WEBP" and pixel_count > MAX_WEBP_PIXEL_COUNT:
            message = "This WebP picture is over 50 megapixels. Choose a smaller one, or a JPEG."
            raise InvalidFieldError("file", message)
        with large_photo_lock if pixel_count > LARGE_PIXEL_COUNT else nullcontext():
            position = read_gps_position(image)
            image.thumbnail((FULL_SIZE_PX, FULL_SIZE_PX), reducing_gap=1.0)
        return ImageOps.exif_transpose(image), position
    except Image.DecompressionBombError as error:
        raise InvalidFieldError("file", TOO_MANY_PIXELS_MESSAGE) from error
    except UnidentifiedImageError as error:
        message = "This file isn't a photo. Choose a JPEG, PNG, HEIC or WebP picture."
        raise InvalidFieldError("file", message) from error
    except (InvalidFieldError, MemoryError):
        raise
    except Exception as error:
        # Pillow's decoders and EXIF reader raise many types, including IndexError and RuntimeError.
        raise InvalidFieldError("file", "This photo is damaged. Choose another one.") from error

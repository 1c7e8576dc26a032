from functools import lru_cache

from eavelight import imaging

# A dusk base holds about 45 MB.
CACHED_PHOTO_COUNT = 4


@lru_cache(CACHED_PHOTO_COUNT)
def load_photo(photo: bytes) -> imaging.Photo:
    return imaging.decode_photo(photo)


@lru_cache(CACHED_PHOTO_COUNT)
def load_dusk_base(photo: bytes) -> imaging.DuskBase:
    return imaging.prepare_dusk_base(load_photo(photo))


class OpenCvRenderer:
    """Keeps the recent photos decoded and darkened, so that a restyle only draws the lights."""

    def suggest_rooflines(self, photo: bytes) -> tuple[imaging.Polyline, ...]:
        return imaging.suggest_rooflines(load_photo(photo))

    def snap_segment(
        self, photo: bytes, start: imaging.Point, end: imaging.Point
    ) -> tuple[imaging.Point, imaging.Point]:
        return imaging.snap_segment(load_photo(photo), start, end)

    def render_mockup(self, photo: bytes, scene: imaging.Scene) -> bytes:
        return imaging.encode_jpeg(imaging.render_mockup(load_dusk_base(photo), scene))

    def render_keyframes(
        self, photo: bytes, scene: imaging.Scene, animation: imaging.Animation
    ) -> imaging.Keyframes:
        return imaging.render_keyframes(load_dusk_base(photo), scene, animation)

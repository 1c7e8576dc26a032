"""A fast stand-in for the renderer, for API tests. It tints the photo and draws no lights."""

import io

from PIL import Image

from eavelight.imaging import Animation, Keyframes, Point, Polyline, Scene

TINT_COLOUR = "#ffc65c"
STILL_TINT_OPACITY = 0.35
KEYFRAME_TINT_OPACITIES = (0.5, 0.1)


def open_photo(photo: bytes) -> Image.Image:
    return Image.open(io.BytesIO(photo)).convert("RGB")


def tint_photo(photo: bytes, opacity: float) -> bytes:
    image, output = open_photo(photo), io.BytesIO()
    Image.blend(image, Image.new("RGB", image.size, TINT_COLOUR), opacity).save(output, "JPEG")
    return output.getvalue()


class TintRenderer:
    def suggest_rooflines(self, photo: bytes) -> tuple[Polyline, ...]:
        """Return one gable across the photo."""
        width, height = open_photo(photo).size
        return (((width / 4, height / 2), (width / 2, height / 4), (width * 3 / 4, height / 2)),)

    def snap_segment(self, photo: bytes, start: Point, end: Point) -> tuple[Point, Point]:
        """Round both ends to whole pixels."""
        return (round(start[0]), round(start[1])), (round(end[0]), round(end[1]))

    def render_mockup(self, photo: bytes, scene: Scene) -> bytes:
        return tint_photo(photo, STILL_TINT_OPACITY)

    def render_keyframes(self, photo: bytes, scene: Scene, animation: Animation) -> Keyframes:
        frames = tuple(tint_photo(photo, opacity) for opacity in KEYFRAME_TINT_OPACITIES)
        return Keyframes(frames, sequence=(0, 1), step_ms=500, size=open_photo(photo).size)

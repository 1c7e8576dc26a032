import struct

UPRIGHT_MATRIX = (0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000)
QUARTER_TURN_MATRIX = (0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000)


def encode_box(name, content):
    return struct.pack(">I4s", len(content) + 8, name) + content


def encode_track(size, matrix):
    width, height = size
    header = bytes(40) + struct.pack(">9i2I", *matrix, width << 16, height << 16)
    return encode_box(b"trak", encode_box(b"tkhd", header))


def encode_video(
    brand=b"isom", size=(1280, 720), matrix=UPRIGHT_MATRIX, data_byte_count=1000, metadata=b""
):
    """Return a container with an audio and a video track, whose samples are all zeros."""
    return (
        encode_box(b"ftyp", brand + bytes(4))
        + encode_box(b"mdat", bytes(data_byte_count))
        + encode_box(
            b"moov", encode_track((0, 0), UPRIGHT_MATRIX) + encode_track(size, matrix) + metadata
        )
    )


def upload_video(api, content=None):
    response = api.send("POST", "/media", files={"file": ("clip", content or encode_video())})
    assert response.status_code == 201, response.text
    return response.json()

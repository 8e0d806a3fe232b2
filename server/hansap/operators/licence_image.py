"""Re-encoding of an uploaded licence photo. CPU-bound: call it in a thread."""

import io
import warnings

from PIL import Image, ImageOps

from hansap.limits import MAX_LICENCE_BYTES
from hansap.operators.errors import ImageInvalidError, ImageTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIDE = 2_000
# A progressive JPEG takes memory for its declared size, whatever scale it is decoded at.
MAX_DECLARED_PIXELS = 80_000_000
# JPEG decodes at a reduced scale, so even a 50-megapixel camera photo stays under this limit.
MAX_DECODED_PIXELS = 25_000_000


def reencode_licence_image(upload: bytes) -> bytes:
    """Return an upright JPEG without the metadata of `upload`, such as its GPS position."""
    if len(upload) > MAX_LICENCE_BYTES:
        raise ImageTooLargeError(f"file exceeds {MAX_LICENCE_BYTES} bytes")
    try:
        with warnings.catch_warnings():
            # Pillow warns of damaged metadata, which is dropped, and of sizes, which are checked.
            warnings.filterwarnings("ignore", module=r"PIL\.")
            return encode_jpeg(decode_upright_image(upload))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from None
    except Exception:
        # Pillow's parsers raise many types for malformed input, such as TypeError and KeyError.
        raise ImageInvalidError("file is not a readable JPEG, PNG or WebP image") from None


def decode_upright_image(upload: bytes) -> Image.Image:
    with Image.open(io.BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        check_pixel_count(image, MAX_DECLARED_PIXELS)
        image.draft("RGB", (MAX_STORED_SIDE, MAX_STORED_SIDE))
        check_pixel_count(image, MAX_DECODED_PIXELS)
        image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
        return ImageOps.exif_transpose(image).convert("RGB")


def check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(f"image exceeds {max_pixel_count} pixels")


def encode_jpeg(image: Image.Image) -> bytes:
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()

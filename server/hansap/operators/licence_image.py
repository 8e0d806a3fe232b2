"""Re-encoding of an uploaded licence photo. CPU-bound: call it in a thread."""

import io
import math
import warnings

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from hansap.limits import MAX_LICENCE_BYTES
from hansap.operators.errors import ImageInvalidError, ImageTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIDE = 2_000
# A progressive JPEG takes memory for its declared size, whatever scale it is decoded at.
MAX_DECLARED_PIXELS = 80_000_000
# For any image but a JPEG whose sides are both large enough to be decoded at half scale.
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
        is_large_jpeg = isinstance(image, JpegImageFile) and min(image.size) >= 2 * MAX_STORED_SIDE
        check_pixel_count(image, MAX_DECLARED_PIXELS if is_large_jpeg else MAX_DECODED_PIXELS)
        # A JPEG is decoded at the smallest scale that covers the stored size.
        scale = MAX_STORED_SIDE / max(image.size)
        image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
        image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
        ImageOps.exif_transpose(image, in_place=True)
        is_rgb_jpeg = isinstance(image, JpegImageFile) and image.mode == "RGB"
        # `convert` copies the pixels even when the mode is already right.
        return image if is_rgb_jpeg else image.convert("RGB")


def check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(f"image exceeds {max_pixel_count} pixels")


def encode_jpeg(image: Image.Image) -> bytes:
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()

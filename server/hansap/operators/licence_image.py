"""Re-encoding of an uploaded licence photo. CPU-bound: call it in a thread."""

import io

from PIL import Image, ImageOps

from hansap.limits import MAX_LICENCE_BYTES
from hansap.operators.errors import ImageInvalidError, ImageTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIDE = 2_000
# JPEG decodes at a reduced scale, so even a 50-megapixel camera photo stays under this limit.
MAX_DECODED_PIXELS = 25_000_000


def reencode_licence_image(upload: bytes) -> bytes:
    """Return an upright JPEG without the metadata of `upload`, such as its GPS position."""
    if len(upload) > MAX_LICENCE_BYTES:
        raise ImageTooLargeError(f"file exceeds {MAX_LICENCE_BYTES} bytes")
    try:
        with Image.open(io.BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
            image.draft("RGB", (MAX_STORED_SIDE, MAX_STORED_SIDE))
            if image.width * image.height > MAX_DECODED_PIXELS:
                raise Image.DecompressionBombError
            image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except (Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise ImageTooLargeError(f"image exceeds {MAX_DECODED_PIXELS} pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise ImageInvalidError("file is not a readable JPEG, PNG or WebP image") from None

    upright_image.info.clear()
    output = io.BytesIO()
    upright_image.save(output, "JPEG", quality=85)
    return output.getvalue()

import io

from PIL import Image


def encode_image(image_format="JPEG", size=(64, 48), mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()

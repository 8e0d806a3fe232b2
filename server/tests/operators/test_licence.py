import io
import struct
import warnings

import pytest
from PIL import ExifTags, Image

from hansap.limits import MAX_LICENCE_BYTES
from tests.support.admin_manual import verify_pending_licence
from tests.support.images import encode_image
from tests.support.responses import get_error, get_json

ROTATE_CLOCKWISE = 6


async def load_stored_jpeg(marketplace):
    [(jpeg,)] = await marketplace.execute_sql("SELECT jpeg FROM licence_images")
    return jpeg


async def load_stored_image(marketplace):
    return Image.open(io.BytesIO(await load_stored_jpeg(marketplace)))


def build_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Make] = "CameraMaker"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (37.0, 16.0, 12.0)
    return exif


def encode_oversized_jpeg(width, height):
    """Return a small JPEG whose header declares `width` by `height` pixels."""
    jpeg = encode_image(size=(64, 48), progressive=True)
    return jpeg.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", height, width), 1)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_is_stored_as_a_pending_jpeg(marketplace, operator, image_format):
    licence = get_json(await operator.upload_licence(encode_image(image_format)))

    assert licence["licenceStatus"] == "pending"
    assert (await load_stored_image(marketplace)).format == "JPEG"


async def test_new_upload_resets_a_verified_licence_to_pending(marketplace, client, operator):
    await operator.upload_licence(encode_image())
    await verify_pending_licence(marketplace)

    await operator.upload_licence(encode_image())

    assert (await operator.load_json("/me/licence"))["licenceStatus"] == "pending"
    assert (await client.load_profile(operator))["isLicenceVerified"] is False
    assert await marketplace.count_rows("licence_images") == 1


@pytest.mark.parametrize("status", ["none", "pending", "verified", "rejected"])
async def test_badge_shows_only_for_a_verified_licence(marketplace, client, operator, status):
    await marketplace.execute_sql(
        "UPDATE operator_profiles SET licence_status = :status", status=status
    )

    assert (await client.load_profile(operator))["isLicenceVerified"] is (status == "verified")


async def test_metadata_is_removed(marketplace, operator):
    upload = encode_image(exif=build_camera_exif(), comment="SecretComment", xmp=b"<SecretXmp/>")

    await operator.upload_licence(upload)

    jpeg = await load_stored_jpeg(marketplace)
    assert dict((await load_stored_image(marketplace)).getexif()) == {}
    assert [text for text in (b"CameraMaker", b"Secret") if text in jpeg] == []


async def test_photo_is_stored_upright(marketplace, operator):
    await operator.upload_licence(encode_image(size=(64, 48), exif=build_camera_exif()))

    assert (await load_stored_image(marketplace)).size == (48, 64)


async def test_50_megapixel_photo_is_scaled_down(marketplace, operator):
    await operator.upload_licence(encode_image(size=(8160, 6120), mode="L"))

    assert (await load_stored_image(marketplace)).size == (2000, 1500)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7 not an image", id="pdf"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(encode_image("GIF"), id="gif"),
        pytest.param(encode_image()[:-40], id="truncated"),
        pytest.param(encode_image("PNG", size=(9000, 1)), id="no height after scaling"),
    ],
)
async def test_file_that_is_no_usable_image_is_refused(operator, content):
    assert get_error(await operator.upload_licence(content)) == (422, "image_invalid")


async def test_photo_with_malformed_exif_is_refused(operator):
    make_entry = struct.pack(">H", ExifTags.Base.Make) + b"\x00\x02"
    resolution_entry_with_text = struct.pack(">H", ExifTags.Base.XResolution) + b"\x00\x02"
    exif = build_camera_exif().tobytes().replace(make_entry, resolution_entry_with_text)

    response = await operator.upload_licence(encode_image(exif=exif))

    assert get_error(response) == (422, "image_invalid")


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(MAX_LICENCE_BYTES, (200, None)), (MAX_LICENCE_BYTES + 1, (422, "image_too_large"))],
)
async def test_file_is_at_most_10_mb(operator, byte_count, expected):
    content = encode_image().ljust(byte_count, b"\0")

    assert get_error(await operator.upload_licence(content)) == expected


async def test_far_larger_body_is_refused_before_it_is_parsed(operator):
    response = await operator.upload_licence(bytes(2 * MAX_LICENCE_BYTES))

    assert response.status_code == 413


@pytest.mark.parametrize(
    "build_bomb",
    [
        pytest.param(lambda: encode_image("PNG", (6_000, 6_000), "1"), id="PNG of 36 MP"),
        pytest.param(lambda: encode_image("PNG", (10_000, 10_000), "1"), id="PNG of 100 MP"),
        pytest.param(lambda: encode_oversized_jpeg(12_000, 12_000), id="JPEG of 144 MP"),
        pytest.param(lambda: encode_oversized_jpeg(40_000, 40_000), id="JPEG of 1600 MP"),
    ],
)
async def test_decompression_bomb_is_refused_without_a_warning(operator, build_bomb):
    content = build_bomb()

    # Production does not turn warnings into exceptions, as the test configuration does.
    with warnings.catch_warnings(record=True, action="always") as caught_warnings:
        response = await operator.upload_licence(content)

    assert get_error(response) == (422, "image_too_large")
    assert caught_warnings == []


async def test_refused_upload_keeps_the_verified_licence(marketplace, operator):
    await operator.upload_licence(encode_image())
    await verify_pending_licence(marketplace)

    await operator.upload_licence(b"not an image")

    assert (await operator.load_json("/me/licence"))["licenceStatus"] == "verified"


async def test_upload_needs_an_operator_profile(client):
    response = await client.upload_licence(encode_image())

    assert get_error(response) == (403, "operator_profile_required")

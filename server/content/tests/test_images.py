import random
from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from content.images import MAX_SIDE_PIXELS, MAX_STORED_BYTES, encode_image
from content.tests.factories import build_image_file


def save_as_png(image):
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return ContentFile(buffer.getvalue())


def build_photo(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return build_image_file((40, 20), "JPEG", exif=exif)


def read_first_pixel(encoded):
    return Image.open(BytesIO(encoded.content)).convert("RGB").getpixel((0, 0))


def test_metadata_is_removed():
    photo = build_photo(ExifTags.Base.ImageDescription, "Jeanne Martin")

    assert b"Jeanne Martin" not in encode_image(photo).content


def test_orientation_is_applied_before_metadata_is_removed():
    encoded = encode_image(build_photo(ExifTags.Base.Orientation, 6))

    assert (encoded.width, encoded.height) == (20, 40)


def test_greyscale_image_keeps_every_level():
    gradient = Image.linear_gradient("L")

    encoded = encode_image(save_as_png(gradient))

    assert Image.open(BytesIO(encoded.content)).convert("L").tobytes() == gradient.tobytes()


def test_wide_image_is_resized_in_proportion():
    encoded = encode_image(build_image_file((MAX_SIDE_PIXELS * 2, 200)))

    assert (encoded.width, encoded.height) == (MAX_SIDE_PIXELS, 100)


def test_incompressible_image_fits_the_stored_size_limit():
    noise = Image.frombytes("RGB", (1000, 1000), random.Random(0).randbytes(3_000_000))

    assert len(encode_image(save_as_png(noise)).content) <= MAX_STORED_BYTES


def test_transparency_becomes_white():
    encoded = encode_image(save_as_png(Image.new("RGBA", (4, 4), (0, 0, 0, 0))))

    assert read_first_pixel(encoded) == (255, 255, 255)


def test_16_bit_radiograph_keeps_its_grey_levels():
    encoded = encode_image(save_as_png(Image.new("I;16", (4, 4), 100 * 256)))

    assert read_first_pixel(encoded) == (100, 100, 100)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_image_file((400, 400)).read()[:200]],
    ids=["empty", "svg", "truncated"],
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(ValidationError, match="not a readable PNG"):
        encode_image(ContentFile(content))


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(ValidationError, match="larger than 5 MB"):
        encode_image(ContentFile(bytes(5 * 1024**2 + 1)))


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(ValidationError, match="50 megapixels"):
        encode_image(save_as_png(Image.new("1", (8000, 7000))))

"""Validates, resizes and stores the images of examination and test results."""

import hashlib
from dataclasses import dataclass
from io import BytesIO

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps

from content.models import CaseImage

MAX_UPLOAD_MEGABYTES = 5
MAX_UPLOAD_PIXELS = 50_000_000
MAX_STORED_BYTES = 300_000
MAX_SIDE_PIXELS = 2400
UPLOAD_FORMATS = ("PNG", "JPEG", "WEBP")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    width: int
    height: int

    @property
    def digest(self) -> str:
        return hashlib.sha256(self.content).hexdigest()[:32]


def encode_image(file: "File[bytes]") -> EncodedImage:
    """Re-encode `file` without metadata in at most `MAX_STORED_BYTES`.

    PNG is preferred because it keeps tracings sharp; photographs only fit as JPEG.
    """
    image = _decode_image(file)
    side_pixels = min(max(image.size), MAX_SIDE_PIXELS)
    while True:
        image.thumbnail((side_pixels, side_pixels))
        for extension, candidate in (("png", _reduce_losslessly(image)), ("jpeg", image)):
            buffer = BytesIO()
            candidate.save(buffer, extension, quality=82)
            if buffer.tell() <= MAX_STORED_BYTES:
                return EncodedImage(buffer.getvalue(), extension, *image.size)
        side_pixels = side_pixels * 3 // 4


def store_image(encoded: EncodedImage) -> CaseImage:
    image, _ = CaseImage.objects.get_or_create(
        id=encoded.digest,
        defaults={
            "file": ContentFile(encoded.content, f"{encoded.digest}.{encoded.extension}"),
            "width": encoded.width,
            "height": encoded.height,
        },
    )
    return image


def _reduce_losslessly(image: Image.Image) -> Image.Image:
    """Return `image` with a palette, which is much smaller, if it has at most 256 colours."""
    if not image.getcolors():
        return image
    # The default method merges similar colours, and leaves a radiograph 16 grey levels.
    return image.quantize(method=Image.Quantize.MAXCOVERAGE)


def _decode_image(file: "File[bytes]") -> Image.Image:
    """Return the upright pixels of `file` on a white background, in an image with no metadata."""
    if file.size > MAX_UPLOAD_MEGABYTES * 1024**2:
        raise ValidationError(f"The image is larger than {MAX_UPLOAD_MEGABYTES} MB.")
    pixel_limit_message = f"The image has more than {MAX_UPLOAD_PIXELS // 10**6} megapixels."
    try:
        with Image.open(file, formats=UPLOAD_FORMATS) as source:
            if source.width * source.height > MAX_UPLOAD_PIXELS:
                raise ValidationError(pixel_limit_message)
            upright = ImageOps.exif_transpose(source)
    except Image.DecompressionBombError as error:
        raise ValidationError(pixel_limit_message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError("The file is not a readable PNG, JPEG or WebP image.") from error
    if upright.mode == "I;16":
        # Radiographs are often exported with 16 bits, which `convert` would clip to white.
        upright = upright.point(lambda value: value / 256)
    foreground = upright.convert("RGBA")
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    return image

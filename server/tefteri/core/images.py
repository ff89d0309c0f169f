from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageOps

from tefteri.core import limits
from tefteri.core.errors import DomainError, TooLargeError

ALLOWED_FORMATS = ("JPEG", "PNG", "WEBP")


def validate_image(upload: "UploadedFile[bytes]", *, field: str, max_side: int) -> Image.Image:
    """Decode `upload` and return it upright, scaled down to fit `max_side` pixels. The caller encodes it again."""
    if (upload.size or 0) > limits.MAX_IMAGE_BYTES:
        raise build_size_error(field)
    try:
        image = Image.open(upload, formats=ALLOWED_FORMATS)
        if image.width * image.height > limits.MAX_IMAGE_PIXELS:
            raise build_size_error(field)
        image.thumbnail((max_side, max_side))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise build_size_error(field) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"{field} is not a complete image in one of {ALLOWED_FORMATS}."
        raise DomainError(code="invalid_image", message=message, field=field) from error


def build_size_error(field: str) -> TooLargeError:
    return TooLargeError(
        code="image_too_large",
        message=f"{field} exceeds {limits.MAX_IMAGE_BYTES} bytes or {limits.MAX_IMAGE_PIXELS} pixels.",
        field=field,
        params={
            "max_megabytes": limits.MAX_IMAGE_BYTES // limits.MEGABYTE,
            "max_megapixels": limits.MAX_IMAGE_PIXELS // 1_000_000,
        },
    )

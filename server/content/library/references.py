from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from django.core.exceptions import ValidationError
from django.core.files import File

from content.images import EncodedImage, encode_image
from content.library.documents import KINDS, TOPICS, Document, Kind

LIBRARY_NAMESPACE = UUID("6f0f6c0e-5d1b-4a57-9a43-0b6f3c1d8e27")


def derive_item_id(kind: Kind, slug: str) -> UUID | str:
    """Return the id that a new item receives, which is the same in every database."""
    return slug if kind is TOPICS else uuid5(LIBRARY_NAMESPACE, f"{kind.directory}/{slug}")


class References:
    """Resolves slugs and image file names to ids, and reports those that name nothing."""

    def __init__(self) -> None:
        self.ids: dict[Kind, dict[str, Any]] = {
            kind: dict(kind.model._default_manager.values_list(kind.slug_key, "pk"))
            for kind in KINDS
        }
        self.images: dict[Path, EncodedImage] = {}

    def register_document(self, document: Document) -> None:
        item_id = derive_item_id(document.kind, document.slug)
        self.ids[document.kind].setdefault(document.slug, item_id)

    def resolve_item(self, kind: Kind, slug: str | None, document: Document, path: str) -> Any:
        if slug is None:
            return None
        if slug not in self.ids[kind]:
            document.report_problem(path, f"There is no {kind.model._meta.verbose_name} “{slug}”.")
        return self.ids[kind].get(slug)

    def resolve_image(self, name: str | None, document: Document, path: str) -> str | None:
        if name is None:
            return None
        file = document.file.resolve().parent.parent / "images" / name
        try:
            if file not in self.images:
                with file.open("rb") as stream:
                    self.images[file] = encode_image(File(stream))
            return self.images[file].digest
        except OSError as error:
            document.report_problem(path, f"images/{name}: {error.strerror}.")
        except ValidationError as error:
            document.report_problem(path, error.messages[0])
        return None

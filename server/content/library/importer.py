import re
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

from django.db import transaction

from content.images import store_image
from content.languages import LANGUAGES
from content.library.case_writer import CaseWriter
from content.library.documents import (
    CASES,
    KINDS,
    SHEETS,
    VIGNETTES,
    Document,
    Kind,
    LibraryError,
    get_kind,
    list_files,
    read_documents,
    validate_document,
)
from content.library.references import References
from content.models import Case, ChoiceItem, HistoryTopic, Publishable
from content.publication.case_checks import find_case_problems
from content.publication.drafts import load_case_draft
from content.publication.item_checks import find_item_problems
from content.services.drafts import create_case_steps
from content.services.items import save_items
from content.services.topics import find_keyword_removal_problems, mark_topic_cases_edited
from content.services.versions import publish_case

KEYS_BY_MODEL_FIELD = {
    "correct_indexes": "options",
    "diagnoses": "options",
    "default_topics": "history.default_topics",
    "nodes": "steps",
    "triggers": "id",
}


@transaction.atomic
def import_library(
    paths: Iterable[Path], *, publish: bool = False, update: bool = False
) -> dict[Kind, int]:
    """Import every item under `paths` and count them, or raise `LibraryError` and import none.

    An item whose slug exists is skipped unless `update` is true.
    """
    library_import = LibraryImport(publish=publish, update=update)
    counts = library_import.write_rows(paths)
    # Files cannot be rolled back, so they are written once every check has passed.
    for image in library_import.references.images.values():
        store_image(image)
    for case in library_import.cases:
        if publish:
            publish_case(case.pk)
        else:
            create_case_steps(case)
    return counts


@transaction.atomic
def check_library(paths: Iterable[Path]) -> int:
    """Count the items under `paths`, or raise `LibraryError` if one could not be published."""
    library_import = LibraryImport(publish=True, update=True)
    library_import.write_rows(paths)
    transaction.set_rollback(True)
    return len(library_import.documents)


def get_yaml_key(model_field: str) -> str:
    if model_field.startswith("option_"):
        return "options"
    default_key = re.sub(r"_(en|fr)$", r".\1", model_field).removeprefix("is_")
    return KEYS_BY_MODEL_FIELD.get(model_field, default_key)


class LibraryImport:
    """One run over the files. It continues past problems, in order to report all of them."""

    def __init__(self, *, publish: bool, update: bool) -> None:
        self.publish = publish
        self.update = update
        self.references = References()
        self.documents: list[Document] = []
        self.cases: list[Case] = []

    def write_rows(self, paths: Iterable[Path]) -> dict[Kind, int]:
        messages = []
        for file in list_files(paths):
            try:
                self.documents += self._read_file(file)
            except LibraryError as error:
                messages += error.messages
        for document in self.documents:
            self.references.register_document(document)
        counts = {kind: self._write_items(kind) for kind in KINDS if kind is not CASES}
        self.cases = [self._write_case(*pair) for pair in self._validate_documents(CASES)]
        messages += [message for document in self.documents for message in document.messages]
        if messages:
            raise LibraryError(messages)
        return {**counts, CASES: len(self.cases)}

    def _read_file(self, file: Path) -> list[Document]:
        kind = get_kind(file)
        skipped_slugs = {} if self.update else self.references.ids[kind]
        if kind.has_file_per_item and file.stem in skipped_slugs:
            return []
        documents = read_documents(kind, file)
        return [document for document in documents if document.slug not in skipped_slugs]

    def _validate_documents(self, kind: Kind) -> Iterator[tuple[Document, dict[str, Any]]]:
        item_schema = kind.schema_class()
        first_documents: dict[str, Document] = {}
        for document in self.documents:
            if document.kind is not kind:
                continue
            values = validate_document(document, item_schema)
            first_document = first_documents.setdefault(document.slug, document)
            if first_document is not document:
                document.report_problem(kind.slug_key, f"Already used in {first_document.file}.")
            elif values is not None:
                yield document, values

    def _write_items(self, kind: Kind) -> int:
        published_items = kind.model._default_manager.filter(published=True)
        published_ids = set(published_items.values_list("pk", flat=True))
        items = []
        for document, values in self._validate_documents(kind):
            item = self._build_item(document, values)
            item.published = self.publish or item.pk in published_ids
            problems = find_item_problems(item) if item.published else []
            for problem in [*problems, *find_keyword_removal_problems(item)]:
                key = get_yaml_key(problem.field)
                is_choice_list = kind is VIGNETTES and key == "options"
                document.report_problem("choices" if is_choice_list else key, problem.message)
            items.append(item)
        mark_topic_cases_edited([item for item in items if isinstance(item, HistoryTopic)])
        return save_items(kind.model, items)

    def _build_item(self, document: Document, values: dict[str, Any]) -> Publishable:
        values["id"] = self.references.ids[document.kind][document.slug]
        if issubclass(document.kind.model, ChoiceItem):
            options = values.pop("options")
            for language in LANGUAGES:
                values[f"options_{language}"] = [option[language] for option in options]
            values["correct_indexes"] = [
                index for index, option in enumerate(options) if option["correct"]
            ]
            values["related_sheet_id"] = self.references.resolve_item(
                SHEETS, values.pop("related_sheet", None), document, "related_sheet"
            )
        return document.kind.model(**values)

    def _write_case(self, document: Document, values: dict[str, Any]) -> Case:
        writer = CaseWriter(document, self.references)
        case = writer.write_case(values)
        paths = dict(writer.record_paths)
        for problem in find_case_problems(load_case_draft(case.pk)) if self.publish else []:
            # A record that the file does not hold is one of the case's default topics.
            path = paths.get(problem.record, f"history.default_topics.{problem.record.pk}")
            # An item with an unknown topic also lacks the label and keywords that it inherits.
            if f"{path}.topic" not in document.problem_paths:
                document.report_problem(f"{path}.{get_yaml_key(problem.field)}", problem.message)
        return case

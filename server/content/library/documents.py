"""Finds, parses and validates the library's YAML files."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import yaml
from rest_framework.exceptions import ValidationError

from common.errors import flatten_details
from content.library import schema
from content.models import Case, HistoryTopic, Publishable, Question, Sheet, Vignette

YAML_SUFFIXES = (".yaml", ".yml")


@dataclass(frozen=True)
class Kind:
    """A kind of item. `file_name_key` is the key whose value is the name of the item's file."""

    directory: str
    model: type[Publishable]
    schema_class: type[schema.Schema]
    slug_key: str = "slug"
    file_name_key: str | None = None

    @property
    def has_file_per_item(self) -> bool:
        return self.file_name_key == self.slug_key


TOPICS = Kind("history_topics", HistoryTopic, schema.TopicSchema, slug_key="id")
SHEETS = Kind("sheets", Sheet, schema.SheetSchema, file_name_key="slug")
VIGNETTES = Kind("vignettes", Vignette, schema.VignetteSchema, file_name_key="specialty")
QUESTIONS = Kind("questions", Question, schema.QuestionSchema, file_name_key="specialty")
CASES = Kind("cases", Case, schema.CaseSchema, file_name_key="slug")
# Each kind refers only to those before it, and cases to each other.
KINDS = (TOPICS, SHEETS, VIGNETTES, QUESTIONS, CASES)


class LibraryError(Exception):
    def __init__(self, messages: list[str]) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


@dataclass
class Document:
    """One item of a file, and the problems found in it."""

    kind: Kind
    file: Path
    slug: str
    source: dict[str, Any]
    messages: list[str] = field(default_factory=list)
    problem_paths: set[str] = field(default_factory=set)

    def report_problem(self, path: str, message: str) -> None:
        """Record `message` at the dotted `path`, naming list elements by their id."""
        location = "" if self.kind.has_file_per_item else f"[{self.slug}]"
        value: Any = self.source
        for key in filter(None, path.split(".")):
            if isinstance(value, list) and key.isdigit():
                value = value[int(key)]
                location += f"[{_name_element(value, int(key))}]"
            else:
                value = value.get(key) if isinstance(value, dict) else None
                location += f".{key}"
        self.problem_paths.add(path)
        self.messages.append(f"{self.file}: {location.lstrip('.')}: {message}")


class StrictLoader(yaml.CBaseLoader):
    """Reads every scalar as text, so that the keyword `no` stays one; refuses a repeated key."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Any, Any]:
        mapping = super().construct_mapping(node, deep)
        if len(mapping) < len(node.value):
            [(key, _)] = Counter(key_node.value for key_node, _ in node.value).most_common(1)
            raise yaml.MarkedYAMLError(
                problem=f"The key “{key}” is repeated in the mapping", problem_mark=node.start_mark
            )
        return mapping


def list_files(paths: Iterable[Path]) -> list[Path]:
    files = {}
    for path in paths:
        children = (child for child in sorted(path.rglob("*")) if child.suffix in YAML_SUFFIXES)
        for file in children if path.is_dir() else [path]:
            files[file.resolve()] = file
    return list(files.values())


def get_kind(file: Path) -> Kind:
    if not file.is_file():
        raise LibraryError([f"{file}: No such file or directory."])
    for kind in KINDS:
        if file.resolve().parent.name == kind.directory:
            return kind
    directories = ", ".join(kind.directory for kind in KINDS)
    raise LibraryError([f"{file}: The file's directory must be one of {directories}."])


def read_documents(kind: Kind, file: Path) -> Iterator[Document]:
    try:
        with file.open("rb") as stream:
            content = yaml.load(stream, StrictLoader)
    except (OSError, yaml.YAMLError) as error:
        raise LibraryError([f"{file}: {' '.join(str(error).split())}"]) from error
    sources = [content] if kind.has_file_per_item else content
    if not isinstance(sources, list) or not all(isinstance(source, dict) for source in sources):
        expected = "a mapping" if kind.has_file_per_item else "a list of mappings"
        raise LibraryError([f"{file}: The file must hold {expected}."])

    implied_values = {kind.file_name_key: file.stem} if kind.file_name_key else {}
    for index, source in enumerate(sources):
        values = source | implied_values
        document = Document(kind, file, str(values.get(kind.slug_key, f"#{index + 1}")), values)
        for key, value in implied_values.items():
            if source.get(key, value) != value:
                document.report_problem(key, f"The file name makes this “{value}”.")
        yield document


def validate_document(document: Document, item_schema: schema.Schema) -> dict[str, Any] | None:
    """Return the document's model values, or None when one of them is invalid."""
    for path in schema.find_unknown_keys(item_schema, document.source):
        document.report_problem(path, "Unknown key.")
    try:
        return dict(item_schema.run_validation(document.source))
    except ValidationError as error:
        for path, detail in flatten_details(error.detail):
            document.report_problem(path, detail)
        return None


def _name_element(element: object, index: int) -> str:
    keys = ("id", "disposition", "option")
    names = (element.get(key) for key in keys) if isinstance(element, dict) else ()
    return str(next(filter(None, names), f"#{index + 1}"))

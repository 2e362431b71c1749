"""Regenerates the ECG images: `python -m dev.ecg`. Requires the DejaVu Sans system font."""

from pathlib import Path

from dev.ecg.rendering import render_tracing
from dev.ecg.tracings import TRACINGS

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "seed_content" / "images"


def write_images() -> None:
    for name, tracing in TRACINGS.items():
        render_tracing(tracing).save(OUTPUT_DIRECTORY / f"{name}.png", optimize=True)


if __name__ == "__main__":
    write_images()

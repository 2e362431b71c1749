"""Draws a tracing on ECG paper. Coordinates are in millimetres from the top left corner."""

from PIL import Image, ImageDraw, ImageFont

from dev.ecg.waveform import DURATION_SECONDS, Tracing, compute_voltage

MM_PER_SECOND = 25
MM_PER_MILLIVOLT = 10
SAMPLES_PER_SECOND = 500

PAPER_WIDTH_MM = 265
PAPER_HEIGHT_MM = 145
TRACE_LEFT_MM = 12
FIRST_BASELINE_MM = 20
ROW_HEIGHT_MM = 35

OUTPUT_PIXELS_PER_MM = 6
SUPERSAMPLING_FACTOR = 4
CANVAS_PIXELS_PER_MM = OUTPUT_PIXELS_PER_MM * SUPERSAMPLING_FACTOR
TRACE_WIDTH_PIXELS = 7
PALETTE_SIZE = 48

PAPER_COLOR = "#fff6f5"
MINOR_GRID_COLOR = "#f9dcdc"
MAJOR_GRID_COLOR = "#eda3a6"
INK_COLOR = "#17171c"
FONT_FILE = "DejaVuSans.ttf"
FONT_SIZE_MM = 3.6

LEAD_ROWS = (
    ("I", "aVR", "V1", "V4"),
    ("II", "aVL", "V2", "V5"),
    ("III", "aVF", "V3", "V6"),
    ("II",),
)

Point = tuple[float, float]


def render_tracing(tracing: Tracing) -> Image.Image:
    """Return the 3x4 layout and the lead II rhythm strip as an antialiased palette image."""
    size = (
        PAPER_WIDTH_MM * CANVAS_PIXELS_PER_MM,
        PAPER_HEIGHT_MM * CANVAS_PIXELS_PER_MM,
    )
    image = Image.new("RGB", size, PAPER_COLOR)
    _draw_grid(image, spacing_mm=1, color=MINOR_GRID_COLOR)
    _draw_grid(image, spacing_mm=5, color=MAJOR_GRID_COLOR)

    canvas = ImageDraw.Draw(image)
    for row_index, leads in enumerate(LEAD_ROWS):
        baseline = FIRST_BASELINE_MM + row_index * ROW_HEIGHT_MM
        _draw_calibration_pulse(canvas, baseline)
        _draw_leads(canvas, tracing, leads, baseline)
    _draw_footer(canvas)
    return image.reduce(SUPERSAMPLING_FACTOR).quantize(PALETTE_SIZE)


def _draw_grid(image: Image.Image, spacing_mm: int, color: str) -> None:
    spacing = spacing_mm * CANVAS_PIXELS_PER_MM
    for x in range(0, image.width, spacing):
        image.paste(color, (x, 0, x + SUPERSAMPLING_FACTOR, image.height))
    for y in range(0, image.height, spacing):
        image.paste(color, (0, y, image.width, y + SUPERSAMPLING_FACTOR))


def _draw_calibration_pulse(canvas: ImageDraw.ImageDraw, baseline: float) -> None:
    """Draw the 1 mV, 200 ms reference pulse."""
    top = baseline - MM_PER_MILLIVOLT
    _draw_line(
        canvas,
        [
            (3, baseline),
            (5, baseline),
            (5, top),
            (10, top),
            (10, baseline),
            (11, baseline),
        ],
    )


def _draw_leads(
    canvas: ImageDraw.ImageDraw,
    tracing: Tracing,
    leads: tuple[str, ...],
    baseline: float,
) -> None:
    """Draw one row, dividing the recording's duration equally between `leads`."""
    sample_count = round(DURATION_SECONDS * SAMPLES_PER_SECOND / len(leads))
    for column_index, lead in enumerate(leads):
        points = []
        for sample_index in range(sample_count):
            time = (column_index * sample_count + sample_index) / SAMPLES_PER_SECOND
            deflection = compute_voltage(tracing, lead, time) * MM_PER_MILLIVOLT
            points.append((TRACE_LEFT_MM + time * MM_PER_SECOND, baseline - deflection))
        _draw_line(canvas, points)

        left = points[0][0]
        _draw_text(canvas, (left + 1, baseline - 15), lead, anchor="ls")
        if column_index > 0:
            _draw_line(canvas, [(left, baseline - 18), (left, baseline - 13)])


def _draw_footer(canvas: ImageDraw.ImageDraw) -> None:
    y = PAPER_HEIGHT_MM - 3
    _draw_text(canvas, (3, y), f"{MM_PER_SECOND} mm/s · {MM_PER_MILLIVOLT} mm/mV", anchor="ls")
    _draw_text(canvas, (PAPER_WIDTH_MM - 3, y), "Simulated tracing · Tracé simulé", anchor="rs")


def _draw_line(canvas: ImageDraw.ImageDraw, points: list[Point]) -> None:
    pixels = [_convert_to_pixels(point) for point in points]
    canvas.line(pixels, fill=INK_COLOR, width=TRACE_WIDTH_PIXELS, joint="curve")


def _draw_text(canvas: ImageDraw.ImageDraw, point: Point, text: str, anchor: str) -> None:
    font = ImageFont.truetype(FONT_FILE, FONT_SIZE_MM * CANVAS_PIXELS_PER_MM)
    canvas.text(_convert_to_pixels(point), text, fill=INK_COLOR, font=font, anchor=anchor)


def _convert_to_pixels(point: Point) -> Point:
    return (point[0] * CANVAS_PIXELS_PER_MM, point[1] * CANVAS_PIXELS_PER_MM)

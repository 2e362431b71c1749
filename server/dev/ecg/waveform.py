"""ECG signal model. Times are in seconds and voltages in millivolts."""

import math
import random
from dataclasses import dataclass

DURATION_SECONDS = 10.0
FIRST_BEAT_SECONDS = 0.35

# Weights of leads I and II in each derived limb lead (Einthoven's and Goldberger's equations).
DERIVED_LEAD_WEIGHTS = {
    "III": (-1.0, 1.0),
    "aVR": (-0.5, -0.5),
    "aVL": (1.0, -0.5),
    "aVF": (-0.5, 1.0),
}


@dataclass(frozen=True, kw_only=True)
class Amplitudes:
    """Signed amplitude of each wave and segment in one lead."""

    p: float = 0.0
    pr: float = 0.0
    q: float = 0.0
    r: float = 0.0
    s: float = 0.0
    st: float = 0.0
    t: float = 0.0
    fibrillation: float = 0.0


@dataclass(frozen=True, kw_only=True)
class Tracing:
    """One recording. `leads` holds the eight independent leads: I, II and V1 to V6."""

    qrs_onsets: list[float]
    leads: dict[str, Amplitudes]
    qt_interval: float
    pr_interval: float = 0.16
    qrs_duration: float = 0.09
    t_duration: float = 0.2


def build_qrs_onsets(heart_rate: int, irregularity: float = 0.0) -> list[float]:
    """Return QRS onset times; each RR interval varies by up to the fraction `irregularity`."""
    generator = random.Random(heart_rate)
    onsets = [FIRST_BEAT_SECONDS - 60 / heart_rate]
    while onsets[-1] < DURATION_SECONDS:
        variation = generator.uniform(-irregularity, irregularity)
        onsets.append(onsets[-1] + 60 / heart_rate * (1 + variation))
    return onsets


def compute_voltage(tracing: Tracing, lead: str, time: float) -> float:
    """Return the voltage of any of the twelve leads at `time`."""
    if lead in DERIVED_LEAD_WEIGHTS:
        return sum(
            weight * compute_voltage(tracing, source_lead, time)
            for source_lead, weight in zip(("I", "II"), DERIVED_LEAD_WEIGHTS[lead], strict=True)
        )
    amplitudes = tracing.leads[lead]
    return amplitudes.fibrillation * _compute_fibrillation(time) + sum(
        _compute_beat(tracing, amplitudes, time - onset)
        for onset in tracing.qrs_onsets
        if -tracing.pr_interval <= time - onset <= tracing.qt_interval
    )


def _compute_beat(tracing: Tracing, amplitudes: Amplitudes, time: float) -> float:
    """Return the voltage of one P-QRS-T complex, `time` being relative to its QRS onset."""
    qrs, qt = tracing.qrs_duration, tracing.qt_interval
    p_start = -tracing.pr_interval
    p_peak, p_end = p_start + 0.05, p_start + 0.1
    t_peak = qt - 0.42 * tracing.t_duration
    pr_segment = _compute_ramp(time, p_peak, p_end) - _compute_ramp(time, 0, qrs / 2)
    st_segment = _compute_ramp(time, qrs / 2, 0.85 * qrs) - _compute_ramp(time, t_peak, qt)
    return (
        amplitudes.p * _compute_wave(time, p_start, p_peak, p_end)
        + amplitudes.pr * pr_segment
        + amplitudes.q * _compute_wave(time, 0, 0.16 * qrs, 0.34 * qrs)
        + amplitudes.r * _compute_wave(time, 0.14 * qrs, 0.42 * qrs, 0.7 * qrs)
        + amplitudes.s * _compute_wave(time, 0.44 * qrs, 0.7 * qrs, qrs)
        + amplitudes.st * st_segment
        + amplitudes.t * _compute_wave(time, qt - tracing.t_duration, t_peak, qt)
    )


def _compute_ramp(time: float, start: float, end: float) -> float:
    """Return a half-cosine step from 0 at `start` to 1 at `end`."""
    progress = min(1.0, max(0.0, (time - start) / (end - start)))
    return (1 - math.cos(math.pi * progress)) / 2


def _compute_wave(time: float, start: float, peak: float, end: float) -> float:
    return _compute_ramp(time, start, peak) - _compute_ramp(time, peak, end)


def _compute_fibrillation(time: float) -> float:
    """Return unit f waves near 480/min, modulated in frequency and amplitude."""
    phase = math.tau * 8 * time + 1.6 * math.sin(math.tau * 1.13 * time)
    return math.sin(phase) * (0.7 + 0.3 * math.sin(math.tau * 1.9 * time))

"""The tracings shown in the library's cases, keyed by image name."""

from dev.ecg.waveform import Amplitudes, Tracing, build_qrs_onsets

TRACINGS = {
    "ecg-inferior-stemi": Tracing(
        qrs_onsets=build_qrs_onsets(heart_rate=56),
        pr_interval=0.19,
        qt_interval=0.44,
        t_duration=0.34,
        leads={
            "I": Amplitudes(p=0.07, r=0.7, s=-0.08, st=-0.13, t=0.08),
            "II": Amplitudes(p=0.13, q=-0.07, r=1.15, st=0.27, t=0.4),
            "V1": Amplitudes(p=0.05, r=0.2, s=-0.8, st=0.1, t=0.12),
            "V2": Amplitudes(p=0.06, r=0.5, s=-1.1, st=-0.05, t=0.25),
            "V3": Amplitudes(p=0.06, r=0.8, s=-0.75, st=-0.03, t=0.3),
            "V4": Amplitudes(p=0.07, r=1.25, s=-0.4, t=0.3),
            "V5": Amplitudes(p=0.07, q=-0.05, r=1.25, s=-0.2, t=0.28),
            "V6": Amplitudes(p=0.07, q=-0.06, r=1.0, s=-0.08, t=0.24),
        },
    ),
    "ecg-pericarditis": Tracing(
        qrs_onsets=build_qrs_onsets(heart_rate=92),
        qt_interval=0.34,
        leads={
            "I": Amplitudes(p=0.08, pr=-0.05, q=-0.04, r=0.75, st=0.13, t=0.2),
            "II": Amplitudes(p=0.13, pr=-0.11, q=-0.05, r=1.25, st=0.2, t=0.3),
            "V1": Amplitudes(p=0.05, pr=0.03, r=0.2, s=-0.9, st=-0.05, t=-0.1),
            "V2": Amplitudes(p=0.07, pr=-0.03, r=0.5, s=-1.2, st=0.14, t=0.35),
            "V3": Amplitudes(p=0.08, pr=-0.06, r=0.85, s=-0.8, st=0.2, t=0.38),
            "V4": Amplitudes(p=0.08, pr=-0.08, r=1.35, s=-0.45, st=0.22, t=0.38),
            "V5": Amplitudes(p=0.08, pr=-0.08, q=-0.05, r=1.4, s=-0.2, st=0.21, t=0.32),
            "V6": Amplitudes(p=0.08, pr=-0.07, q=-0.05, r=1.1, st=0.18, t=0.25),
        },
    ),
    "ecg-right-heart-strain": Tracing(
        qrs_onsets=build_qrs_onsets(heart_rate=112),
        pr_interval=0.14,
        qt_interval=0.32,
        t_duration=0.18,
        leads={
            "I": Amplitudes(p=0.07, q=0.22, r=0.42, s=-0.5, t=0.28),
            "II": Amplitudes(p=0.18, q=-0.06, r=0.95, s=-0.3, t=0.1),
            "V1": Amplitudes(p=0.08, r=0.3, s=-0.5, t=-0.25),
            "V2": Amplitudes(p=0.09, r=0.4, s=-0.95, t=-0.4),
            "V3": Amplitudes(p=0.08, r=0.55, s=-0.9, t=-0.36),
            "V4": Amplitudes(p=0.08, r=0.75, s=-0.75, t=-0.2),
            "V5": Amplitudes(p=0.08, r=0.95, s=-0.5, t=0.14),
            "V6": Amplitudes(p=0.08, q=-0.04, r=0.85, s=-0.35, t=0.2),
        },
    ),
    "ecg-atrial-fibrillation": Tracing(
        qrs_onsets=build_qrs_onsets(heart_rate=128, irregularity=0.33),
        qt_interval=0.3,
        t_duration=0.16,
        leads={
            "I": Amplitudes(q=-0.05, r=0.95, s=-0.08, t=0.15, fibrillation=0.015),
            "II": Amplitudes(q=-0.04, r=1.05, s=-0.22, t=0.17, fibrillation=0.04),
            "V1": Amplitudes(r=0.18, s=-0.95, t=0.04, fibrillation=0.08),
            "V2": Amplitudes(r=0.4, s=-1.25, t=0.25, fibrillation=0.05),
            "V3": Amplitudes(r=0.75, s=-0.9, t=0.25, fibrillation=0.03),
            "V4": Amplitudes(r=1.25, s=-0.5, t=0.2, fibrillation=0.025),
            "V5": Amplitudes(q=-0.05, r=1.25, s=-0.25, t=0.15, fibrillation=0.02),
            "V6": Amplitudes(q=-0.06, r=1.15, s=-0.1, t=0.13, fibrillation=0.02),
        },
    ),
    "ecg-hyperkalaemia": Tracing(
        qrs_onsets=build_qrs_onsets(heart_rate=48),
        pr_interval=0.26,
        qrs_duration=0.16,
        qt_interval=0.43,
        t_duration=0.2,
        leads={
            "I": Amplitudes(p=0.01, r=0.68, s=-0.15, t=0.55),
            "II": Amplitudes(p=0.025, r=0.75, s=-0.5, t=0.8),
            "V1": Amplitudes(p=0.01, r=0.2, s=-0.8, t=0.5),
            "V2": Amplitudes(p=0.01, r=0.35, s=-1.15, t=1.35),
            "V3": Amplitudes(p=0.01, r=0.55, s=-1.05, t=1.5),
            "V4": Amplitudes(p=0.01, r=0.8, s=-0.8, t=1.35),
            "V5": Amplitudes(p=0.01, r=0.85, s=-0.55, t=1.0),
            "V6": Amplitudes(p=0.01, r=0.75, s=-0.35, t=0.65),
        },
    ),
}

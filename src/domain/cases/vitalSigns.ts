import type { AgeGroup, VitalSigns } from '../../schemas/api';

export type VitalSignFlag = 'low' | 'high' | null;
export type VitalSignName =
  'heartRate' | 'bloodPressure' | 'respiratoryRate' | 'oxygenSaturation' | 'temperature';

/** Both bounds are normal values. */
type NormalRange = readonly [minimum: number, maximum: number];

interface AgeRanges {
  heartRate: NormalRange;
  respiratoryRate: NormalRange;
  systolic: NormalRange;
  diastolic: NormalRange;
}

const RANGES_BY_AGE_GROUP: Record<AgeGroup, AgeRanges> = {
  infant: {
    heartRate: [100, 160],
    respiratoryRate: [25, 50],
    systolic: [70, 110],
    diastolic: [35, 70],
  },
  toddler: {
    heartRate: [90, 140],
    respiratoryRate: [20, 40],
    systolic: [75, 115],
    diastolic: [40, 75],
  },
  child: {
    heartRate: [70, 120],
    respiratoryRate: [16, 30],
    systolic: [85, 120],
    diastolic: [45, 80],
  },
  adult: {
    heartRate: [60, 100],
    respiratoryRate: [12, 20],
    systolic: [90, 139],
    diastolic: [60, 89],
  },
};
const OXYGEN_SATURATION_RANGE: NormalRange = [95, 100];
const TEMPERATURE_RANGE: NormalRange = [36, 37.9];

function flagValue(value: number, [minimum, maximum]: NormalRange): VitalSignFlag {
  if (value < minimum) return 'low';
  return value > maximum ? 'high' : null;
}

export function flagVitalSigns(
  vitalSigns: VitalSigns,
  ageGroup: AgeGroup,
): Record<VitalSignName, VitalSignFlag> {
  const ranges = RANGES_BY_AGE_GROUP[ageGroup];
  return {
    heartRate: flagValue(vitalSigns.heartRate, ranges.heartRate),
    bloodPressure:
      flagValue(vitalSigns.systolicPressure, ranges.systolic) ??
      flagValue(vitalSigns.diastolicPressure, ranges.diastolic),
    respiratoryRate: flagValue(vitalSigns.respiratoryRate, ranges.respiratoryRate),
    oxygenSaturation: flagValue(vitalSigns.oxygenSaturation, OXYGEN_SATURATION_RANGE),
    temperature: flagValue(vitalSigns.temperature, TEMPERATURE_RANGE),
  };
}

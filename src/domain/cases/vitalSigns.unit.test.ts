import { buildCaseDetail } from '../../../dev/testing/caseBuilders';
import { flagVitalSigns } from './vitalSigns';

it.each([
  ['heartRate', 'adult', 'high', { heartRate: 130 }],
  ['heartRate', 'adult', null, { heartRate: 100 }],
  ['heartRate', 'infant', null, { heartRate: 130 }],
  ['heartRate', 'infant', 'low', { heartRate: 80 }],
  ['respiratoryRate', 'adult', 'high', { respiratoryRate: 28 }],
  ['respiratoryRate', 'toddler', null, { respiratoryRate: 28 }],
  ['bloodPressure', 'adult', 'low', { systolicPressure: 88, diastolicPressure: 60 }],
  ['bloodPressure', 'child', null, { systolicPressure: 88, diastolicPressure: 60 }],
  ['bloodPressure', 'adult', 'high', { systolicPressure: 135, diastolicPressure: 100 }],
  ['oxygenSaturation', 'adult', 'low', { oxygenSaturation: 92 }],
  ['temperature', 'adult', 'high', { temperature: 38 }],
  ['temperature', 'adult', null, { temperature: 37.9 }],
])('flags %s in age group %s as %s for %j', (name, ageGroup, expectedFlag, values) => {
  const flags = flagVitalSigns({ ...buildCaseDetail().vitalSigns, ...values }, ageGroup);

  expect(flags[name]).toBe(expectedFlag);
});

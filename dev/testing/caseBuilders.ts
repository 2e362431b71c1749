import type {
  CaseAttempt,
  CaseDetail,
  CaseNode,
  CaseOption,
  DiagnosisOption,
  Disposition,
} from '../../src/schemas/api';

const CASE_ID = '00000000-0000-4000-8000-00000000ca5e';

export function buildCaseOption(overrides: Partial<CaseOption> = {}): CaseOption {
  return {
    id: 'option',
    label: 'Option',
    keywords: [],
    topicId: null,
    reply: '',
    isKey: false,
    isUseful: false,
    isHarmful: false,
    costWeight: 0,
    explanation: '',
    points: 0,
    priority: 0,
    nextNodeId: null,
    disposition: null,
    image: null,
    ...overrides,
  };
}

export function buildCaseNode(overrides: Partial<CaseNode> & Pick<CaseNode, 'step'>): CaseNode {
  return {
    id: overrides.step,
    prompt: '',
    title: '',
    timeLabel: '',
    vitalSigns: null,
    options: [],
    ...overrides,
  };
}

/** The option's explanation is `About: <label>.` */
function buildLabelledOption(id: string, label: string, overrides: Partial<CaseOption> = {}) {
  return buildCaseOption({ id, label, explanation: `About: ${label}.`, ...overrides });
}

function buildDisposition(disposition: Disposition, label: string, overrides = {}) {
  const id = `disposition-${disposition.replace('_', '-')}`;
  return buildLabelledOption(id, label, { disposition, ...overrides });
}

/** The diagnosis's rationale is `Rationale: <label>.` */
function buildDiagnosis(
  id: string,
  label: string,
  overrides: Partial<DiagnosisOption> = {},
): DiagnosisOption {
  return {
    id,
    label,
    synonyms: [],
    isCorrect: false,
    plausibility: 'high',
    mustNotMiss: false,
    rationale: `Rationale: ${label}.`,
    evidence: [],
    ...overrides,
  };
}

const historyNode = buildCaseNode({
  step: 'history',
  prompt: 'I can’t catch my breath.',
  options: [
    buildLabelledOption('onset', 'Onset', {
      keywords: ['start', 'depuis'],
      reply: 'This morning, on the stairs.',
      isKey: true,
    }),
    buildLabelledOption('travel', 'Travel', {
      keywords: ['travel', 'voyage'],
      reply: 'I flew back from Lima on Monday.',
      isKey: true,
    }),
    buildLabelledOption('smoking', 'Smoking', {
      keywords: ['smoke', 'fumer'],
      reply: 'About ten a day.',
    }),
  ],
});

const examNode = buildCaseNode({
  step: 'exam',
  options: [
    buildLabelledOption('lungs', 'Lung auscultation', { reply: 'Clear lungs.', isUseful: true }),
    buildLabelledOption('calves', 'Calf palpation', { reply: '**Tender calf**', isUseful: true }),
    buildLabelledOption('heart', 'Heart sounds', { reply: 'No murmur.', isUseful: true }),
    buildLabelledOption('neck', 'Neck veins', { reply: 'Not distended.', isUseful: true }),
    buildLabelledOption('ears', 'Otoscopy', { reply: 'Normal eardrums.' }),
  ],
});

const investigationNode = buildCaseNode({
  step: 'investigation',
  options: [
    buildLabelledOption('ecg', 'ECG', { reply: 'Sinus rhythm.', costWeight: 1, isUseful: true }),
    buildLabelledOption('angiogram', 'CT angiogram', {
      reply: 'Arteries: **filling defects**\nNo pleural air.',
      costWeight: 4,
      isUseful: true,
    }),
    buildLabelledOption('brain-mri', 'Brain MRI', { reply: 'Normal brain.', costWeight: 5 }),
    buildLabelledOption('stress-test', 'Exercise test', {
      reply: 'Stopped after a minute.',
      costWeight: 2,
      isHarmful: true,
      nextNodeId: 'syncope',
    }),
  ],
});

const managementNode = buildCaseNode({
  step: 'management',
  options: [
    buildDisposition('home', 'Discharge home', { isHarmful: true, nextNodeId: 'collapse' }),
    buildDisposition('ward', 'Medical ward', { nextNodeId: 'collapse' }),
    buildDisposition('icu', 'Intensive care', { isUseful: true }),
    buildDisposition('referral', 'Chest clinic'),
    buildDisposition('operating_room', 'Operating theatre'),
    buildLabelledOption('heparin', 'Start heparin', { isUseful: true }),
    buildLabelledOption('oxygen', 'Give oxygen', { isUseful: true }),
    buildLabelledOption('antibiotics', 'Start antibiotics'),
    buildLabelledOption('sedative', 'Give a sedative', { isHarmful: true }),
  ],
});

const vitalSigns = {
  heartRate: 112,
  systolicPressure: 118,
  diastolicPressure: 74,
  respiratoryRate: 24,
  oxygenSaturation: 92,
  temperature: 37.6,
};

const eventNodes = [
  buildCaseNode({
    id: 'syncope',
    step: 'event',
    timeLabel: 'Minutes later',
    title: 'She faints',
    prompt: 'She slumps on the treadmill.',
    options: [
      buildLabelledOption('lay-flat', 'Lay her flat', { reply: 'She wakes.', isUseful: true }),
      buildLabelledOption('sit-up', 'Sit her up', { reply: 'She faints again.', points: -2 }),
    ],
  }),
  buildCaseNode({
    id: 'collapse',
    step: 'event',
    timeLabel: 'Two hours later',
    title: 'She is getting worse',
    prompt: 'She is pale and clammy.',
    vitalSigns: { ...vitalSigns, heartRate: 134, systolicPressure: 78, diastolicPressure: 46 },
    options: [
      buildLabelledOption('thrombolysis', 'Give thrombolysis', {
        reply: 'Her pressure recovers.',
        isUseful: true,
      }),
      buildLabelledOption('furosemide', 'Give furosemide', {
        reply: 'Her pressure falls further.',
        isHarmful: true,
        points: -4,
      }),
    ],
  }),
];

const diagnoses = [
  buildDiagnosis('embolism', 'Pulmonary embolism', {
    synonyms: ['PE'],
    isCorrect: true,
    mustNotMiss: true,
    evidence: [
      { optionId: 'onset', direction: 'for', text: 'Sudden onset' },
      { optionId: 'travel', direction: 'for', text: 'Recent long flight' },
      { optionId: 'angiogram', direction: 'for', text: 'Clots on CT' },
    ],
  }),
  buildDiagnosis('pneumothorax', 'Pneumothorax', {
    mustNotMiss: true,
    evidence: [
      { optionId: 'onset', direction: 'for', text: 'Abrupt breathlessness' },
      { optionId: 'lungs', direction: 'against', text: 'Equal breath sounds' },
    ],
  }),
  buildDiagnosis('pneumonia', 'Pneumonia'),
  buildDiagnosis('pericarditis', 'Acute pericarditis'),
  buildDiagnosis('asthma', 'Acute asthma'),
  buildDiagnosis('oedema', 'Pulmonary oedema', { plausibility: 'medium' }),
  buildDiagnosis('panic', 'Panic attack', { plausibility: 'low' }),
];

/**
 * A small playable case. The option `stress-test` triggers the event `syncope`; the dispositions
 * `home` and `ward` trigger the event `collapse`.
 */
export function buildCaseDetail(overrides: Partial<CaseDetail> = {}): CaseDetail {
  return {
    id: CASE_ID,
    title: 'Sudden breathlessness',
    summary: 'A young woman became short of breath this morning.',
    patientSummary: 'Woman, 34',
    specialty: 'respiratory',
    difficulty: 2,
    premium: false,
    version: 1,
    locked: false,
    language: 'en',
    setting: 'Emergency department',
    ageGroup: 'adult',
    vitalSigns,
    costBudget: 6,
    expertSummary: 'Sudden hypoxia with clear lungs after a flight is an embolism.',
    startNodeId: 'history',
    nodes: [
      historyNode,
      examNode,
      investigationNode,
      buildCaseNode({ step: 'diagnosis' }),
      managementNode,
      ...eventNodes,
    ],
    diagnoses,
    relatedSheetIds: [],
    similarCaseIds: [],
    sourceCitation: '',
    reviewedAt: null,
    ...overrides,
  };
}

/** An attempt in progress on the default case of `buildCaseDetail`, with no action yet. */
export function buildCaseAttempt(overrides: Partial<CaseAttempt> = {}): CaseAttempt {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    caseId: CASE_ID,
    caseVersion: 1,
    language: 'en',
    status: 'in_progress',
    currentNodeId: 'history',
    actions: [],
    differentials: [],
    finalDiagnosisId: null,
    hypotheses: [],
    confidence: null,
    scoreByStep: {},
    totalScore: null,
    startedAt: '2027-01-09T09:00:00.000Z',
    completedAt: null,
    updatedAt: '2027-01-09T09:00:00.000Z',
    ...overrides,
  };
}

/** The default case with some fields of some options replaced. */
export function buildCaseWithOptions(
  overridesByOptionId: Record<string, Partial<CaseOption>>,
): CaseDetail {
  const nodes = buildCaseDetail().nodes.map((node) => ({
    ...node,
    options: node.options.map((option) => ({ ...option, ...overridesByOptionId[option.id] })),
  }));
  return buildCaseDetail({ nodes });
}

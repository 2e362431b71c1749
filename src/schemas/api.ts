// The API contract. Replaced by aliases of the generated types once server/openapi.yaml exists:
// each exported name below is the name of its OpenAPI component.
// Timestamps are ISO 8601 in UTC with milliseconds, e.g. 2027-01-09T21:11:15.000Z, in both directions.

export type Language = 'en' | 'fr';
export type Level = 'student' | 'extern' | 'intern' | 'doctor' | 'other';
export type Specialty =
  | 'cardiology'
  | 'respiratory'
  | 'digestive'
  | 'neurology'
  | 'infectious_diseases'
  | 'renal_endocrine'
  | 'obstetrics_gynaecology'
  | 'paediatrics';

/**
 * Every error body. Codes: validation_failed 400 (with `fields`: camelCase field -> DRF/Django codes such as
 * required, invalid, max_length, email_taken, password_too_short, password_too_common, password_entirely_numeric),
 * invalid_credentials 400, invalid_code 400, malformed_request 400, invalid_receipt 400, store_not_configured 400,
 * not_authenticated 401, not_found 404, method_not_allowed 405, cursor_expired 409, purchase_pending 409,
 * record_deleted 410, request_too_large 413, throttled 429, server_error 500, store_unavailable 503.
 */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string[]>;
}

// Accounts
export interface User {
  id: string;
  email: string;
  displayName: string | null;
  level: Level;
  language: Language;
  diagnosticsOptIn: boolean;
  emailConfirmed: boolean;
  hasPassword: boolean;
  createdAt: string;
}
export interface AuthResult {
  token: string;
  user: User;
  /** True when /auth/verify dropped the password of an unconfirmed address. */ passwordRemoved: boolean;
}
/** POST /auth/signup -> 201 AuthResult */
export interface SignUpRequest {
  email: string;
  password: string;
  level?: Level;
  displayName?: string | null;
  language?: Language;
}
/** POST /auth/login -> 200 AuthResult */
export interface LoginRequest {
  email: string;
  password: string;
}
/** POST /auth/magic-link, /auth/reset -> 202, no body */
export interface CodeRequest {
  email: string;
  language?: Language;
}
/** POST /auth/verify -> 200 AuthResult. With that user's own bearer token it confirms the address and drops nothing. */
export interface VerifyRequest {
  email: string;
  code: string;
  language?: Language;
}
/** POST /auth/reset/confirm -> 200 AuthResult */
export interface ResetConfirmRequest {
  email: string;
  code: string;
  password: string;
}
/** PATCH /me -> User (component PatchedUserRequest). GET /me -> User. DELETE /me, POST /auth/logout -> 204. */
export type UserChanges = Partial<
  Pick<User, 'displayName' | 'level' | 'language' | 'diagnosticsOptIn'>
>;

// Content. Lists: GET ?language=&cursor= -> {results, next}, at most 100 items, `next` is the opaque cursor of
// the next page or null. Each page has its own ETag and answers If-None-Match with 304.
export type CaseStep = 'history' | 'exam' | 'investigation' | 'diagnosis' | 'management' | 'event';
export type Disposition = 'home' | 'ward' | 'icu' | 'referral' | 'operating_room';
export type Plausibility = 'high' | 'medium' | 'low';
export type AgeGroup = 'infant' | 'toddler' | 'child' | 'adult';
export interface VitalSigns {
  heartRate: number;
  systolicPressure: number;
  diastolicPressure: number;
  respiratoryRate: number;
  oxygenSaturation: number;
  temperature: number;
}
/** Bytes: GET /cases/:caseId/images/:id?version= (same access rules as the case; 404 when locked). `id` changes with the bytes. */
export interface CaseImage {
  id: string;
  altText: string;
  width: number;
  height: number;
}
export interface CaseOption {
  /** Slug, unique within the case. */
  id: string;
  label: string;
  keywords: string[];
  topicId: string | null;
  /** Exam and investigation replies: one finding a line, abnormal values between ** and **. */
  reply: string;
  isKey: boolean;
  /** On a disposition: accepted. On an event option: the best choice. */
  isUseful: boolean;
  isHarmful: boolean;
  costWeight: number;
  explanation: string;
  points: number;
  priority: number;
  nextNodeId: string | null;
  /** Set on the five disposition options of the management node; null on its actions. Their label is the case's own wording. */
  disposition: Disposition | null;
  image: CaseImage | null;
}
/** The five step nodes have their step as id. `title`, `timeLabel` and `vitalSigns` are for events ('' / null elsewhere). The history prompt is the patient's opening words; other step prompts may be ''. */
export interface CaseNode {
  id: string;
  step: CaseStep;
  prompt: string;
  title: string;
  timeLabel: string;
  vitalSigns: VitalSigns | null;
  options: CaseOption[];
}
export interface Evidence {
  optionId: string;
  direction: 'for' | 'against';
  text: string;
}
export interface DiagnosisOption {
  id: string;
  label: string;
  synonyms: string[];
  isCorrect: boolean;
  plausibility: Plausibility;
  mustNotMiss: boolean;
  rationale: string;
  evidence: Evidence[];
}
interface CaseMetadata {
  id: string;
  title: string;
  summary: string;
  patientSummary: string;
  specialty: Specialty;
  difficulty: number;
  premium: boolean;
  version: number;
}
export interface CaseSummary extends CaseMetadata {
  locked: boolean;
}
/** GET /cases/:id?language=&version= -> 200 CaseDetail | LockedCase */
export interface LockedCase extends CaseMetadata {
  locked: true;
}
export interface CaseDetail extends CaseMetadata {
  locked: false;
  /** The language of the text, which is the fallback when the requested one is incomplete. */
  language: Language;
  setting: string;
  ageGroup: AgeGroup;
  vitalSigns: VitalSigns | null;
  costBudget: number;
  expertSummary: string;
  startNodeId: string;
  nodes: CaseNode[];
  diagnoses: DiagnosisOption[];
  relatedSheetIds: string[];
  similarCaseIds: string[];
  sourceCitation: string;
  /** A date. */ reviewedAt: string | null;
}
export interface HistoryTopic {
  id: string;
  label: string;
  keywords: string[];
}
interface ItemMetadata {
  id: string;
  specialty: Specialty;
  premium: boolean;
  updatedAt: string;
}
interface Provenance {
  sourceCitation: string;
  reviewedAt: string | null;
}
export interface LockedVignette extends ItemMetadata {
  locked: true;
}
export interface Vignette extends ItemMetadata, Provenance {
  locked: false;
  text: string;
  choices: string[];
  correctIndex: number;
  mustNotMiss: boolean;
  explanation: string;
  relatedSheetId: string | null;
}
export interface LockedQuestion extends ItemMetadata {
  locked: true;
}
export interface Question extends ItemMetadata, Provenance {
  locked: false;
  stem: string;
  options: string[];
  correctIndexes: number[];
  multi: boolean;
  explanation: string;
  relatedSheetId: string | null;
}
export interface LockedSheet extends ItemMetadata {
  locked: true;
  title: string;
}
export interface Sheet extends ItemMetadata, Provenance {
  locked: false;
  title: string;
  pathophysiology: string;
  keyPoints: string;
  redFlags: string;
  courseOfAction: string;
}

// Records. PUT takes the record (the path's id rules) and returns the stored one with 200, text unaltered.
// PUT on a deleted id -> 410 record_deleted. DELETE -> 204, also for an unknown id (it leaves a tombstone).
export type AttemptStatus = 'in_progress' | 'completed' | 'abandoned';
export type Confidence = 'unsure' | 'fairly_sure' | 'certain';
export interface AttemptAction {
  at: string;
  nodeId: string;
  optionIds: string[];
  freeText: string | null;
}
export interface Hypothesis {
  step: 'history' | 'exam';
  diagnosisId: string;
}
/** Each value is -1000..30. */
export type ScoreByStep = Partial<Record<CaseStep, number>>;
/** Finished when status is 'completed'. */
export interface CaseAttempt {
  id: string;
  caseId: string;
  caseVersion: number;
  language: Language;
  status: AttemptStatus;
  currentNodeId: string;
  actions: AttemptAction[];
  differentials: string[];
  finalDiagnosisId: string | null;
  hypotheses: Hypothesis[];
  confidence: Confidence | null;
  scoreByStep: ScoreByStep;
  totalScore: number | null;
  startedAt: string;
  completedAt: string | null;
  updatedAt: string;
}
interface AnswerVerdict {
  correct: boolean;
  specialty: Specialty;
  answeredAt: string;
  itemUpdatedAt: string;
}
export interface FlashAnswer extends AnswerVerdict {
  vignetteId: string;
  chosenIndex: number | null;
  /** 0..60000 */ ms: number;
}
/** Finished when finishedAt is set. At most 10 vignettes. */
export interface FlashSession {
  id: string;
  vignetteIds: string[];
  answers: FlashAnswer[];
  startedAt: string;
  finishedAt: string | null;
  updatedAt: string;
}
export interface QuizResult extends AnswerVerdict {
  questionId: string;
}
/** Finished when finishedAt is set. At most 40 questions. answers[i] (authored option indexes) and results[i] belong to questionIds[i]. */
export interface QuizAttempt {
  id: string;
  questionIds: string[];
  answers: number[][];
  results: QuizResult[];
  correctCount: number;
  startedAt: string;
  finishedAt: string | null;
  updatedAt: string;
}
/** `id` is the sheet's id. */
export interface SheetNote {
  id: string;
  bookmarked: boolean;
  note: string;
  conflictingNote: string | null;
  updatedAt: string;
}
/** PUT /notes/:id. `dismissedNote`: the conflictingNote text that the learner dismissed; the server clears conflictingNote only if it still equals it. */
export interface SheetNoteRequest {
  bookmarked: boolean;
  note: string;
  baseNote?: string;
  dismissedNote?: string | null;
  updatedAt: string;
}
export type RecordKind = 'attempts' | 'flashSessions' | 'quizAttempts' | 'notes';
export interface Deletion {
  kind: RecordKind;
  id: string;
}
/** GET /changes?cursor= (no cursor: from the start). Epoch mismatch -> 409 cursor_expired. */
export interface ChangePage {
  attempts: CaseAttempt[];
  flashSessions: FlashSession[];
  quizAttempts: QuizAttempt[];
  notes: SheetNote[];
  deletions: Deletion[];
  cursor: string;
  hasMore: boolean;
}

// Billing. GET /entitlements and POST /entitlements/receipt -> 200 EntitlementList
export type Store = 'apple' | 'google';
export interface Entitlement {
  productId: string;
  status: 'active' | 'expired' | 'revoked';
  expiresAt: string | null;
  source: 'store';
  store: Store;
  updatedAt: string;
}
export interface EntitlementList {
  results: Entitlement[];
}
export interface ReceiptRequest {
  store: Store;
  productId: string;
  receipt: string;
}

// WebSocket /ws: the client's first message is {"token": "..."}; the server answers {"topic": "ready"}, then sends
// {"topic": "content" | "entitlements" | "records"}, and closes with code 4401 when the token is invalid or revoked.
// Mail links open ausculta://verify?email=&code= and ausculta://reset?email=&code=.

import { createHash } from 'node:crypto';

import { Hono } from 'hono';
import type { Context } from 'hono';

import { CONTENT_KINDS } from '../../src/domain/content';
import type { ContentByKind, ContentKind } from '../../src/domain/content';
import type { CaseDetail, CaseSummary, LockedQuestion } from '../../src/schemas/api';
import { CONTENT_PATHS } from '../../src/services/api/contentApi';
import { createError, requireAccount } from './state';
import type { FakeApiState, Library } from './state';

interface LibraryAccess {
  library: Library;
  isLocked: (item: { premium: boolean }) => boolean;
}

function getCaseSummary(clinicalCase: CaseDetail, locked: boolean): CaseSummary {
  const { id, title, summary, patientSummary, specialty, difficulty, premium, version } =
    clinicalCase;
  return { id, title, summary, patientSummary, specialty, difficulty, premium, version, locked };
}

function getLockedItem(item: Omit<LockedQuestion, 'locked'>): LockedQuestion {
  const { id, specialty, premium, updatedAt } = item;
  return { id, specialty, premium, updatedAt, locked: true };
}

function getLatestCases({ cases }: Library): CaseDetail[] {
  return cases.filter(
    ({ id, version }) => !cases.some((other) => other.id === id && other.version > version),
  );
}

function getLists(access: LibraryAccess): { [Kind in ContentKind]: ContentByKind[Kind][] } {
  const { library, isLocked } = access;
  return {
    cases: getLatestCases(library).map((item) => getCaseSummary(item, isLocked(item))),
    historyTopics: library.historyTopics,
    vignettes: library.vignettes.map((item) => (isLocked(item) ? getLockedItem(item) : item)),
    questions: library.questions.map((item) => (isLocked(item) ? getLockedItem(item) : item)),
    sheets: library.sheets.map((item) =>
      isLocked(item) ? { ...getLockedItem(item), title: item.title } : item,
    ),
  };
}

export function createContentRoutes(state: FakeApiState): Hono {
  const routes = new Hono();

  function getAccess(context: Context): LibraryAccess {
    const { entitlements } = requireAccount(state, context);
    const hasPremium = entitlements.some(({ status }) => status === 'active');
    return {
      library: state.libraries[context.req.query('language') === 'fr' ? 'fr' : 'en'],
      isLocked: ({ premium }) => premium && !hasPremium,
    };
  }

  function requireCase(context: Context, library: Library): CaseDetail {
    const version = context.req.query('version');
    const candidates = version
      ? library.cases.filter((item) => item.version === Number(version))
      : getLatestCases(library);
    const clinicalCase = candidates.find(({ id }) => id === context.req.param('caseId'));
    if (!clinicalCase) throw createError(404, 'not_found');
    return clinicalCase;
  }

  for (const kind of CONTENT_KINDS) {
    routes.get(CONTENT_PATHS[kind], (context) => {
      const page = { results: getLists(getAccess(context))[kind], next: null };
      const etag = `"${createHash('sha256').update(JSON.stringify(page)).digest('hex')}"`;
      context.header('ETag', etag);
      const isUnchanged = context.req.header('If-None-Match') === etag;
      return isUnchanged ? context.body(null, 304) : context.json(page);
    });
  }

  routes.get('/cases/:caseId', (context) => {
    const { library, isLocked } = getAccess(context);
    const clinicalCase = requireCase(context, library);
    return context.json(isLocked(clinicalCase) ? getCaseSummary(clinicalCase, true) : clinicalCase);
  });

  routes.get('/cases/:caseId/images/:imageId', (context) => {
    const { library, isLocked } = getAccess(context);
    const base64 = library.images[context.req.param('imageId')];
    if (!base64 || isLocked(requireCase(context, library))) throw createError(404, 'not_found');
    return context.body(Buffer.from(base64, 'base64'), 200, { 'Content-Type': 'image/png' });
  });

  return routes;
}
